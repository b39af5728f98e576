import { countDaysBetween } from '@business-travel/domain/time';
import { listHotelGaps, type HotelGap } from '@business-travel/domain/travel-day';
import { router } from 'expo-router';
import BedDouble from 'lucide-react-native/icons/bed-double';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { defineLocalValue, localValuesTable } from '../../database';
import { joinDetails, useFormatter } from '../../i18n';
import {
  defineLocalQuery,
  useAccountServices,
  useCurrentTime,
  useLocalQuery,
  type SlotProps,
} from '../../services';
import { IconButton, IconTile, ListCard, ListRow, Text, useAction } from '../../ui';

/** The gaps that the traveller dismissed on this device. */
const dismissedGapKeys = defineLocalValue('dismissed-hotel-gaps', v.array(v.string()), []);
const dismissedGapKeysQuery = defineLocalQuery([localValuesTable], dismissedGapKeys.readValue);

function getGapKey(tripId: string, { startDate, endDate }: HotelGap): string {
  return [tripId, startDate, endDate].join('/');
}

function HotelGapNotice({ tripId, gap }: { tripId: string; gap: HotelGap }): ReactElement {
  const { t } = useTranslation(['travel-day', 'trips']);
  const { formatDateRange } = useFormatter();
  const { database } = useAccountServices();
  const dismissGap = useAction(() =>
    dismissedGapKeys.updateValue(database, (keys) => [...keys, getGapKey(tripId, gap)]),
  );
  const nights = t('trips:nights', { count: countDaysBetween(gap.startDate, gap.endDate) });
  return (
    <ListRow
      leading={<IconTile icon={BedDouble} tone="warning" />}
      title={t('hotelGap.title', { city: gap.city.name })}
      subtitle={
        <>
          {`${joinDetails(formatDateRange(gap), nights)} · `}
          <Text variant="captionStrong" color="accent">
            {t('hotelGap.add')}
          </Text>
        </>
      }
      action={
        <IconButton
          icon={X}
          variant="plain"
          accessibilityLabel={t('hotelGap.dismiss')}
          onPress={dismissGap.runAction}
        />
      }
      onPress={() => router.push(`/add-segment?tripId=${tripId}&type=hotel&date=${gap.startDate}`)}
    />
  );
}

/** A trip without segments has its own empty state. */
export function HotelGapNotices({ plan }: SlotProps['tripNotice']): ReactNode {
  const { now } = useCurrentTime();
  const dismissedKeys = useLocalQuery(dismissedGapKeysQuery).data;
  if (!dismissedKeys || plan.segments.length === 0) return null;

  const gaps = listHotelGaps(plan, now).filter(
    (gap) => !dismissedKeys.includes(getGapKey(plan.trip.id, gap)),
  );
  return (
    gaps.length > 0 && (
      <ListCard>
        {gaps.map((gap) => (
          <HotelGapNotice key={gap.startDate} tripId={plan.trip.id} gap={gap} />
        ))}
      </ListCard>
    )
  );
}
