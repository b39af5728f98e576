import { tripsTable, type TripPlan } from '@business-travel/domain/trips';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteRecord } from '../../../database';
import { Slot, useAccountServices } from '../../../services';
import { MenuButton, MenuItem, navigateBack, useAction, useDeleteConfirmation } from '../../../ui';
import { countTripRecords } from '../queries';

export function TripMenu({ plan }: { plan: TripPlan }): ReactElement {
  const { trip } = plan;
  const { t } = useTranslation(['trips', 'common']);
  const { database } = useAccountServices();
  const confirmDeletion = useDeleteConfirmation();

  const deleteTrip = useAction(async () => {
    const { segments = 0, expenses = 0, journalEntries = 0 } = await countTripRecords(database, trip.id);
    const isConfirmed = await confirmDeletion(
      t('common:deleteTitle', { name: trip.title }),
      t('deleteTripMessage', { segments, expenses, journalEntries }),
    );
    if (!isConfirmed) return;
    navigateBack();
    await deleteRecord(database, tripsTable, trip.id);
  });

  return (
    <MenuButton title={trip.title}>
      <MenuItem
        icon={Pencil}
        label={t('editTrip')}
        onPress={() => router.push(`/edit-trip?tripId=${trip.id}`)}
      />
      <Slot name="tripMenuItem" props={{ plan }} />
      <MenuItem icon={Trash} tone="danger" label={t('deleteTrip')} onPress={deleteTrip.runAction} />
    </MenuButton>
  );
}
