import { tripsTable, type TripPlan } from '@business-travel/domain/trips';
import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteRecord } from '../../../database';
import { Slot, useAccountServices } from '../../../services';
import { IconButton, MenuItem, MenuSheet, navigateBack, useAction, useConfirmation } from '../../../ui';
import { countTripRecords } from '../queries';

export function TripMenu({ plan }: { plan: TripPlan }): ReactElement {
  const { trip } = plan;
  const { t } = useTranslation(['trips', 'common']);
  const { database } = useAccountServices();
  const requestConfirmation = useConfirmation();
  const [isOpen, setIsOpen] = useState(false);

  const deleteTrip = useAction(async () => {
    const { segments = 0, expenses = 0, journalEntries = 0 } = await countTripRecords(database, trip.id);
    const isConfirmed = await requestConfirmation({
      title: t('common:deleteTitle', { name: trip.title }),
      message: t('deleteTripMessage', { segments, expenses, journalEntries }),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    navigateBack();
    await deleteRecord(database, tripsTable, trip.id);
  });

  return (
    <>
      <IconButton
        icon={Ellipsis}
        accessibilityLabel={t('common:actions.more')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <MenuSheet title={trip.title} onClose={() => setIsOpen(false)}>
          <MenuItem
            icon={Pencil}
            label={t('editTrip')}
            onPress={() => router.push(`/edit-trip?tripId=${trip.id}`)}
          />
          <Slot name="tripMenuItem" props={{ plan }} />
          <MenuItem icon={Trash} tone="danger" label={t('deleteTrip')} onPress={deleteTrip.runAction} />
        </MenuSheet>
      )}
    </>
  );
}
