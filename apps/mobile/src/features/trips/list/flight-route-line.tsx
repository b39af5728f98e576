import type { Segment } from '@business-travel/domain/trips';
import Plane from 'lucide-react-native/icons/plane';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, Icon, radius, spacing, Text } from '../../../ui';

interface FlightRouteLineProps {
  segment: Segment;
  departureTime: ReactNode;
  arrivalTime: ReactNode;
  /** The flown share of the route, from 0 to 1, while the flight is in the air. */
  progress?: number;
}

/** Both airport codes in large type, each above its time. */
export function FlightRouteLine({
  segment,
  departureTime,
  arrivalTime,
  progress,
}: FlightRouteLineProps): ReactElement {
  const styles = useStyles();
  const isInAir = progress !== undefined;
  return (
    <View>
      <View style={styles.line}>
        <Text variant="display">{segment.depAirport}</Text>
        <View style={[styles.rule, isInAir && [styles.flownRule, { flexGrow: progress }]]} />
        <Icon icon={Plane} color={isInAir ? 'accent' : 'textSecondary'} size={18} isDirectional />
        <View style={[styles.rule, isInAir && { flexGrow: 1 - progress }]} />
        <Text variant="display">{segment.arrAirport}</Text>
      </View>
      <View style={styles.line}>
        {departureTime}
        {arrivalTime}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.md },
  rule: { flexGrow: 1, height: 1, opacity: 0.3, backgroundColor: colors.textSecondary },
  flownRule: { height: 3, opacity: 1, borderRadius: radius.pill, backgroundColor: colors.accent },
}));
