import { MAX_LABEL_DISTANCE_M } from '@business-travel/domain/ar';
import { SECOND_MS } from '@business-travel/domain/time';
import Compass from 'lucide-react-native/icons/compass';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { memo, useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDistanceFormatter } from '../../i18n';
import { IconTile, ListCard, ListRow, type IconComponent, type Tone } from '../../ui';

interface StatusCardProps {
  /** Undefined until the first position arrives. */
  targetCount: number | undefined;
  /** Undefined until the first orientation arrives. */
  needsCalibration: boolean | undefined;
}

const SENSOR_TIMEOUT_MS = 6 * SECOND_MS;

const STATUS_STYLES = {
  starting: { icon: LocateFixed, tone: 'accent' },
  noPosition: { icon: MapPinOff, tone: 'warning' },
  noCompass: { icon: Compass, tone: 'warning' },
  nothingNearby: { icon: MapPinOff, tone: 'textSecondary' },
  calibration: { icon: InfinityIcon, tone: 'warning' },
  ready: { icon: Compass, tone: 'accent' },
} satisfies Record<string, { icon: IconComponent; tone: Tone }>;

function getStatus(
  { targetCount, needsCalibration }: StatusCardProps,
  hasTimedOut: boolean,
): keyof typeof STATUS_STYLES {
  if (targetCount === undefined) return hasTimedOut ? 'noPosition' : 'starting';
  if (targetCount === 0) return 'nothingNearby';
  if (needsCalibration === undefined) return hasTimedOut ? 'noCompass' : 'starting';
  return needsCalibration ? 'calibration' : 'ready';
}

export const StatusCard = memo(function StatusCard(props: StatusCardProps): ReactElement {
  const { t } = useTranslation('guides');
  const distance = useDistanceFormatter()(MAX_LABEL_DISTANCE_M);
  const [hasTimedOut, setHasTimedOut] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setHasTimedOut(true), SENSOR_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  const status = getStatus(props, hasTimedOut);
  return (
    <View aria-live="polite">
      <ListCard>
        <ListRow
          leading={<IconTile {...STATUS_STYLES[status]} />}
          title={t(`ar.${status}.title`, { distance })}
          subtitle={t(`ar.${status}.message`)}
        />
      </ListCard>
    </View>
  );
});
