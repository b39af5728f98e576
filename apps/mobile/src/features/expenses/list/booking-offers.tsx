import { expensesTable, listBookingOffers, type BookingOffer } from '@business-travel/domain/expenses';
import { segmentsTable, toSegmentDraft } from '@business-travel/domain/trips';
import { Q } from '@nozbe/watermelondb';
import { router } from 'expo-router';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { defineLocalValue, listRecords, localValuesTable } from '../../../database';
import { useFormatter } from '../../../i18n';
import { defineLocalQuery, useAccountServices, useLocalQuery, type SlotProps } from '../../../services';
import { IconButton, IconTile, ListCard, ListRow, SectionHeader, Text, useAction } from '../../../ui';
import { SegmentIcon, useSegmentText } from '../../trips';

const dismissedSegmentIds = defineLocalValue('dismissed-expense-offers', v.array(v.string()), []);
const dismissedIdsQuery = defineLocalQuery([localValuesTable], (database) =>
  dismissedSegmentIds.readValue(database),
);

const offersQuery = defineLocalQuery([segmentsTable, expensesTable], async (database, tripId: string) => {
  const isInTrip = Q.where('tripId', tripId);
  const segments = await listRecords(database, segmentsTable, isInTrip);
  // A segment that was moved here leaves its expense in the previous trip.
  const refersToSegment = Q.where('segmentId', Q.oneOf(segments.map(({ id }) => id)));
  return listBookingOffers(
    segments,
    await listRecords(database, expensesTable, Q.or(isInTrip, refersToSegment)),
  );
});

function openOffer({ segment }: BookingOffer): void {
  router.push(`/add-expense?tripId=${segment.tripId}&segmentId=${segment.id}`);
}

export function BookingOffers({ tripId }: { tripId: string }): ReactNode {
  const { t } = useTranslation('expenses');
  const { database } = useAccountServices();
  const { formatMoney } = useFormatter();
  const { formatTitle } = useSegmentText();
  const dismissedIds = useLocalQuery(dismissedIdsQuery).data;
  const offers = useLocalQuery(offersQuery, tripId).data?.filter(
    ({ segment }) => !dismissedIds?.includes(segment.id),
  );
  const dismissOffer = useAction(({ segment }: BookingOffer) =>
    dismissedSegmentIds.updateValue(database, (ids) => [...ids, segment.id]),
  );

  if (!dismissedIds || !offers?.length) return null;
  return (
    <>
      <SectionHeader title={t('offers.title')} />
      <ListCard>
        {offers.map((offer) => {
          const title = formatTitle(toSegmentDraft(offer.segment));
          const amount = formatMoney(offer.amountMinorUnits, offer.currency);
          return (
            <ListRow
              key={offer.segment.id}
              leading={<SegmentIcon type={offer.segment.type} />}
              title={title}
              subtitle={
                <Text variant="captionStrong" color="accent">
                  {t('offers.add', { amount })}
                </Text>
              }
              action={
                <IconButton
                  icon={X}
                  variant="plain"
                  accessibilityLabel={t('offers.dismiss', { title })}
                  onPress={() => dismissOffer.runAction(offer)}
                />
              }
              onPress={() => openOffer(offer)}
            />
          );
        })}
      </ListCard>
    </>
  );
}

export function SegmentExpenseOffer({ segment }: SlotProps['segmentSection']): ReactNode {
  const { t } = useTranslation('expenses');
  const { formatMoney } = useFormatter();
  const offers = useLocalQuery(offersQuery, segment.tripId).data;
  const offer = offers?.find(({ segmentIds }) => segmentIds.includes(segment.id));
  if (!offer) return null;
  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon={ReceiptText} tone="accent" />}
        title={t('offers.add', { amount: formatMoney(offer.amountMinorUnits, offer.currency) })}
        onPress={() => openOffer(offer)}
      />
    </ListCard>
  );
}
