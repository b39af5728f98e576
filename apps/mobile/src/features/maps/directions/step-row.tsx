import type { Maneuver, RouteStep } from '@business-travel/routing/router';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpLeft from 'lucide-react-native/icons/arrow-up-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import CornerUpLeft from 'lucide-react-native/icons/corner-up-left';
import CornerUpRight from 'lucide-react-native/icons/corner-up-right';
import Flag from 'lucide-react-native/icons/flag';
import RefreshCcw from 'lucide-react-native/icons/refresh-ccw';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile, ListRow, type IconComponent } from '../../../ui';

/** Turn arrows show real directions, so they do not mirror in right-to-left layouts. */
const MANEUVER_ICONS: Record<Maneuver, IconComponent> = {
  depart: ArrowUp,
  straight: ArrowUp,
  slightLeft: ArrowUpLeft,
  slightRight: ArrowUpRight,
  left: CornerUpLeft,
  right: CornerUpRight,
  uTurn: Undo2,
  roundabout: RefreshCcw,
  arrive: Flag,
};

interface StepRowProps {
  step: RouteStep;
  subtitle: string | undefined;
  onPress?: () => void;
}

export function StepRow({
  step: { maneuver, streetName, exitNumber },
  subtitle,
  onPress,
}: StepRowProps): ReactElement {
  const { t } = useTranslation('maps');
  const title =
    streetName && maneuver !== 'arrive'
      ? t(`namedSteps.${maneuver}`, { street: streetName, exit: exitNumber })
      : t(`steps.${maneuver}`, { exit: exitNumber });
  return (
    <ListRow
      leading={<IconTile icon={MANEUVER_ICONS[maneuver]} tone="accent" />}
      title={title}
      subtitle={subtitle}
      onPress={onPress}
    />
  );
}
