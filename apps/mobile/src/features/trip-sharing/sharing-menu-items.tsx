import { buildCalendar } from '@business-travel/domain/calendar';
import { flightStatusesTable } from '@business-travel/domain/flights';
import { buildItinerary } from '@business-travel/domain/travel-day';
import type { TripPlan } from '@business-travel/domain/trips';
import { router } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { listRecords } from '../../database';
import { getAccountPath } from '../../files';
import { useAccountServices, type AccountServices, type SlotProps } from '../../services';
import { IconTile, ListCard, ListRow, MenuItem, useAction } from '../../ui';
import { useTripText } from './trip-text';

const CALENDAR_FILE_NAME = 'trip.ics';

async function applyLiveTimes(
  { database }: AccountServices,
  { trip, segments }: TripPlan,
): Promise<TripPlan> {
  return {
    trip,
    segments: buildItinerary(segments, await listRecords(database, flightStatusesTable)).segments,
  };
}

async function shareCalendarFile(account: AccountServices, plan: TripPlan): Promise<void> {
  const { fileStore, sharing, clock } = account.adapters;
  const path = getAccountPath(account, 'exports', CALENDAR_FILE_NAME);
  await fileStore.writeBytes(
    path,
    new TextEncoder().encode(buildCalendar(plan.trip.title, [plan], clock.now())),
  );
  const uri = await fileStore.getDisplayUri(path);
  if (uri === null) throw new Error(`path (${path}) does not exist after writing it`);
  await sharing.shareFile({ uri, fileName: CALENDAR_FILE_NAME, mimeType: 'text/calendar' });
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
    <ListCard>
      <ListRow
        leading={<IconTile icon={CalendarSync} tone="accent" />}
        title={t('feed.title')}
        onPress={openCalendarFeed}
      />
    </ListCard>
  );
}
