import { getTripStatus, type TripPlan } from '@business-travel/domain/trips';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentTime, useCurrentUser, type SlotProps } from '../../services';
import { IconTile, ListCard, ListRow, MenuItem } from '../../ui';
import { openHelpScreen } from './emergency-contacts';
import { LocationRow } from './location-row';

function useIsActive({ trip, segments }: TripPlan): boolean {
  return getTripStatus(trip, segments, useCurrentTime()) === 'active';
}

export function TripSafetySection({ plan }: SlotProps['tripSection']): ReactNode {
  const { t } = useTranslation('safety');
  const { companyId } = useCurrentUser().account;
  if (!useIsActive(plan)) return null;
  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon={LifeBuoy} tone="danger" />}
        title={t('help.title')}
        subtitle={t('help.numbers')}
        onPress={() => openHelpScreen(plan.trip.id)}
      />
      {companyId !== null && <LocationRow />}
    </ListCard>
  );
}

export function HelpMenuItem({ plan }: SlotProps['tripMenuItem']): ReactNode {
  const { t } = useTranslation('safety');
  return (
    useIsActive(plan) && (
      <MenuItem icon={LifeBuoy} label={t('help.title')} onPress={() => openHelpScreen(plan.trip.id)} />
    )
  );
}
