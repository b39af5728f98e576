import { buildCalendar } from '@business-travel/domain/calendar';
import { flightStatusesTable } from '@business-travel/domain/flights';
import { buildItinerary } from '@business-travel/domain/travel-day';
import type { TripPlan } from '@business-travel/domain/trips';
import { Q } from '@nozbe/watermelondb';
import { router } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { listRecords } from '../../database';
import { shareBytes } from '../../files';
import { useAccountServices, type AccountServices, type SlotProps } from '../../services';
import { IconTile, ListRow, MenuItem, useAction } from '../../ui';
import { useTripText } from './trip-text';

async function applyLiveTimes(
  { database }: AccountServices,
  { trip, segments }: TripPlan,
): Promise<TripPlan> {
  const statusRecords = await listRecords(
    database,
    flightStatusesTable,
    Q.where('id', Q.oneOf(segments.map(({ id }) => id))),
  );
  return { trip, segments: buildItinerary(segments, statusRecords).segments };
}

async function shareCalendarFile(account: AccountServices, plan: TripPlan): Promise<void> {
  const { title } = plan.trip;
  const bytes = new TextEncoder().encode(buildCalendar(title, [plan], account.adapters.clock.now()));
  await shareBytes(account, bytes, { title, extension: 'ics', mimeType: 'text/calendar' });
}

function openCalendarFeed(): void {
  router.push('/calendar-feed');
}

export function SharingMenuItems({ plan }: SlotProps['tripMenuItem']): ReactElement {
  const { t } = useTranslation('travel-day');
  const account = useAccountServices();
  const getTripText = useTripText();
  const shareText = useAction(async () =>
    account.adapters.sharing.shareText(getTripText(await applyLiveTimes(account, plan))),
  );
  const shareCalendar = useAction(async () =>
    shareCalendarFile(account, await applyLiveTimes(account, plan)),
  );
  return (
    <>
      <MenuItem
        icon={Share}
        label={t('sharing.text')}
        description={t('sharing.withoutCodes')}
        onPress={shareText.runAction}
      />
      <MenuItem icon={CalendarPlus} label={t('sharing.calendarFile')} onPress={shareCalendar.runAction} />
      <MenuItem icon={CalendarSync} label={t('feed.title')} onPress={openCalendarFeed} />
    </>
  );
}

export function CalendarFeedSettingsRow(): ReactElement {
  const { t } = useTranslation('travel-day');
  return (
    <ListRow
      leading={<IconTile icon={CalendarSync} tone="accent" />}
      title={t('feed.title')}
      onPress={openCalendarFeed}
    />
  );
}
