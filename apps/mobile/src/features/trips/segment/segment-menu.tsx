import { segmentsTable, toSegmentDraft, type Segment, type Trip } from '@business-travel/domain/trips';
import { router } from 'expo-router';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Ban from 'lucide-react-native/icons/ban';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteRecord, updateRecord } from '../../../database';
import { useAccountServices } from '../../../services';
import {
  IconButton,
  MenuItem,
  MenuSheet,
  navigateBack,
  useAction,
  useConfirmation,
  useToast,
} from '../../../ui';
import { useSegmentText } from '../segment-presentation';
import { useTripExtensionOffer } from '../trip-extension';
import { TripPicker } from '../trip-picker';

export function SegmentMenu({ segment }: { segment: Segment }): ReactElement {
  const { t } = useTranslation(['trips', 'common']);
  const { database } = useAccountServices();
  const requestConfirmation = useConfirmation();
  const offerTripExtension = useTripExtensionOffer();
  const showToast = useToast();
  const title = useSegmentText().formatTitle(toSegmentDraft(segment));
  const [openSheet, setOpenSheet] = useState<'menu' | 'trips' | null>(null);

  const toggleCancellation = useAction(() =>
    updateRecord(database, segmentsTable, segment.id, { isCancelled: !segment.isCancelled }),
  );
  const moveSegment = useAction(async (trip: Trip) => {
    await updateRecord(database, segmentsTable, segment.id, { tripId: trip.id });
    showToast({ kind: 'success', message: t('segment.moved', { trip: trip.title }) });
    await offerTripExtension(trip, segment);
  });
  const deleteSegment = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('common:deleteTitle', { name: title }),
      message: t('common:deleteMessage'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    navigateBack();
    await deleteRecord(database, segmentsTable, segment.id);
  });

  return (
    <>
      <IconButton
        icon={Ellipsis}
        accessibilityLabel={t('common:actions.more')}
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && (
        <MenuSheet title={title} onClose={() => setOpenSheet(null)}>
          <MenuItem
            icon={Pencil}
            label={t('common:actions.edit')}
            onPress={() => router.push(`/edit-segment?segmentId=${segment.id}`)}
          />
          <MenuItem icon={ArrowRightLeft} label={t('segment.move')} onPress={() => setOpenSheet('trips')} />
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
        </MenuSheet>
      )}
      {openSheet === 'trips' && (
        <TripPicker
          title={t('segment.move')}
          excludedTripId={segment.tripId}
          onSelect={moveSegment.runAction}
          onSelectNewTrip={() => router.push('/add-trip')}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}
