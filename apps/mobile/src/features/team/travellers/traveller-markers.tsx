import type { StatusCounts, TravellerStatus } from '@business-travel/domain/safety';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useFormatter } from '../../../i18n';
import type { MapMarker } from '../../../ports/map-view';
import { createThemedStyles, Icon, radius, spacing, Text, useTheme, type Tone } from '../../../ui';
import { listStatusCounts, STATUS_TONES } from './status-presentation';

function Bubble({ tone, children }: { tone: Tone; children: ReactElement }): ReactElement {
  const { colors } = useTheme();
  return <View style={[useStyles().bubble, { backgroundColor: colors[tone] }]}>{children}</View>;
}

/** The number of travellers in one city, by status. The list under the map has the same facts in words. */
export function ClusterMarker({ counts }: { counts: StatusCounts }): ReactElement {
  const { formatNumber } = useFormatter();
  return (
    <View aria-hidden style={useStyles().cluster}>
      {listStatusCounts(counts).map(({ status, count }) => (
        <Bubble key={status} tone={STATUS_TONES[status]}>
          <Text variant="captionStrong" color="onAccent" allowFontScaling={false}>
            {formatNumber(count)}
          </Text>
        </Bubble>
      ))}
    </View>
  );
}

/** One marker if the traveller's position is visible, and otherwise none. */
export function buildPositionMarkers(
  { userId, status, position }: TravellerStatus,
  onPress?: () => void,
): MapMarker[] {
  const view = (
    <Bubble tone={STATUS_TONES[status]}>
      <Icon icon={User} color="onAccent" size={16} />
    </Bubble>
  );
  return position ? [{ id: userId, coordinates: position, view, onPress }] : [];
}

const useStyles = createThemedStyles((colors) => ({
  cluster: { flexDirection: 'row' },
  bubble: {
    minWidth: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.surface,
  },
}));
