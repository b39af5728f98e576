import { proposeTrip } from '@business-travel/domain/imports';
import {
  segmentsTable,
  toSegmentDraft,
  tripsTable,
  type Segment,
  type Trip,
} from '@business-travel/domain/trips';
import { router } from 'expo-router';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Ban from 'lucide-react-native/icons/ban';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { applyWrites, deleteRecord, prepareCreate, prepareUpdate, updateRecord } from '../../../database';
import { useAccountServices } from '../../../services';
import { MenuButton, MenuItem, navigateBack, useAction, useDeleteConfirmation, useToast } from '../../../ui';
import { useSegmentText } from '../segment-presentation';
import { useTripExtensionOffer } from '../trip-extension';
import { TripPicker } from '../trip-picker';

export function SegmentMenu({ segment }: { segment: Segment }): ReactElement {
  const { t } = useTranslation(['trips', 'common']);
  const { database } = useAccountServices();
  const confirmDeletion = useDeleteConfirmation();
  const offerTripExtension = useTripExtensionOffer();
  const showToast = useToast();
  const title = useSegmentText().formatTitle(toSegmentDraft(segment));
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const toggleCancellation = useAction(() =>
    updateRecord(database, segmentsTable, segment.id, { isCancelled: !segment.isCancelled }),
  );
  const moveSegment = useAction(async (trip: Trip) => {
    await updateRecord(database, segmentsTable, segment.id, { tripId: trip.id });
    showToast({ kind: 'success', message: t('segment.moved', { trip: trip.title }) });
    await offerTripExtension(trip, [segment]);
  });

  const moveToNewTrip = useAction(async () => {
    const tripId = database.generateId();
    const trip = proposeTrip([segment]);
    await applyWrites(database, [
      prepareCreate(tripsTable, tripId, trip),
      prepareUpdate(segmentsTable, segment.id, { tripId }),
    ]);
    showToast({ kind: 'success', message: t('segment.moved', { trip: trip.title }) });
  });
  const deleteSegment = useAction(async () => {
    if (!(await confirmDeletion(t('common:deleteTitle', { name: title })))) return;
    navigateBack();
    await deleteRecord(database, segmentsTable, segment.id);
  });

  return (
    <>
      <MenuButton title={title}>
        <MenuItem
          icon={Pencil}
          label={t('common:actions.edit')}
          onPress={() => router.push(`/edit-segment?segmentId=${segment.id}`)}
        />
        <MenuItem icon={ArrowRightLeft} label={t('segment.move')} onPress={() => setIsPickerOpen(true)} />
        <MenuItem
          icon={segment.isCancelled ? Undo2 : Ban}
          tone="warning"
          label={t(segment.isCancelled ? 'segment.restore' : 'segment.markCancelled')}
          onPress={toggleCancellation.runAction}
        />
        <MenuItem
          icon={Trash}
          tone="danger"
          label={t('common:actions.delete')}
          onPress={deleteSegment.runAction}
        />
      </MenuButton>
      {isPickerOpen && (
        <TripPicker
          title={t('segment.move')}
          excludedTripId={segment.tripId}
          onSelect={moveSegment.runAction}
          onSelectNewTrip={moveToNewTrip.runAction}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
