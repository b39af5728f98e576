import { createActivityContent, type ItineraryStop } from '@business-travel/domain/guides';
import { segmentsTable } from '@business-travel/domain/trips';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { applyWrites, prepareCreate } from '../../../database';
import { useAccountServices } from '../../../services';
import { Button, navigateBack, useAction, useToast } from '../../../ui';
import type { TripCity } from '../navigation';

export function AddStopsButton({ plan, city, stops }: TripCity & { stops: ItineraryStop[] }): ReactElement {
  const { t } = useTranslation('guides');
  const { database } = useAccountServices();
  const showToast = useToast();

  const addStops = useAction(async () => {
    const writes = stops.map((stop) =>
      prepareCreate(segmentsTable, database.generateId(), {
        ...createActivityContent(stop, city),
        tripId: plan.trip.id,
        source: 'manual',
        confirmationIssuedAt: null,
      }),
    );
    await applyWrites(database, writes);
    showToast({ kind: 'success', message: t('onTimeline') });
    navigateBack();
  });

  return (
    <Button
      icon={Plus}
      label={t('plan.addCount', { count: stops.length })}
      state={stops.length === 0 ? 'disabled' : addStops.state}
      onPress={addStops.runAction}
    />
  );
}
