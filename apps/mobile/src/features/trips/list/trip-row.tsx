import type { TripPlan } from '@business-travel/domain/trips';
import { isEqual } from 'es-toolkit';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactElement } from 'react';
import { joinDetails, useFormatter } from '../../../i18n';
import { Slot, useCurrentTime } from '../../../services';
import { Icon, ListRow } from '../../../ui';
import { DateTile } from '../date-tile';

export const TripRow = memo(function TripRow({ plan }: { plan: TripPlan }): ReactElement {
  const { trip } = plan;
  const { formatDateRange, formatRelativeDate } = useFormatter();
  const { today } = useCurrentTime();
  return (
    <ListRow
      leading={<DateTile date={trip.startDate} />}
      title={trip.title}
      subtitle={joinDetails(
        formatDateRange(trip),
        trip.startDate > today ? formatRelativeDate(trip.startDate) : trip.destinationCity,
      )}
      trailing={
        <>
          <Slot name="tripRowBadge" props={{ plan }} />
          <Icon icon={ChevronRight} color="textSecondary" isDirectional />
        </>
      }
      onPress={() => router.push(`/trips/${trip.id}`)}
    />
  );
}, isEqual);
