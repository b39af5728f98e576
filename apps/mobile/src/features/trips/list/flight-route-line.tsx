import type { Segment } from '@business-travel/domain/trips';
import Plane from 'lucide-react-native/icons/plane';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, Icon, spacing, Text } from '../../../ui';

interface FlightRouteLineProps {
  segment: Segment;
  departureTime: ReactNode;
  arrivalTime: ReactNode;
}

/** Both airport codes in large type, each above its time. */
export function FlightRouteLine({ segment, departureTime, arrivalTime }: FlightRouteLineProps): ReactElement {
  const styles = useStyles();
  return (
    <View>
      <View style={styles.line}>
        <Text variant="display">{segment.depAirport}</Text>
        <View style={styles.rule} />
        <Icon icon={Plane} color="textSecondary" size={18} isDirectional />
        <View style={styles.rule} />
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
  rule: { flex: 1, height: 1, opacity: 0.3, backgroundColor: colors.textSecondary },
}));
