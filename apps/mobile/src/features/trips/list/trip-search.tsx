import { matchesSearchQuery } from '@business-travel/domain/text';
import type { Segment, TripPlan } from '@business-travel/domain/trips';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n';
import { EmptyState, Halo, SearchField, SectionList } from '../../../ui';
import { TripRow } from './trip-row';

function listSegmentKeywords(segment: Segment): (string | null | undefined)[] {
  const {
    title,
    confirmationCode,
    carrierCode,
    flightNumber,
    depAirport,
    arrAirport,
    startLocation,
    endLocation,
  } = segment;
  return [
    title,
    confirmationCode,
    carrierCode && `${carrierCode}${flightNumber}`,
    depAirport,
    arrAirport,
    startLocation.city.name,
    endLocation?.city.name,
  ];
}

export function TripSearch({ plans }: { plans: TripPlan[] }): ReactElement {
  const { t } = useTranslation(['trips', 'common']);
  const { formatCountry } = useFormatter();
  const [query, setQuery] = useState('');
  const matchingPlans = plans.filter(({ trip, segments }) => {
    const tripKeywords = [
      trip.title,
      trip.purpose,
      trip.destinationCity,
      formatCountry(trip.destinationCountry),
    ];
    return matchesSearchQuery([...tripKeywords, ...segments.flatMap(listSegmentKeywords)].join(' '), query);
  });

  return (
    <SectionList
      header={<SearchField label={t('list.search')} query={query} onChangeQuery={setQuery} autoFocus />}
      sections={[{ key: 'matches', items: matchingPlans.reverse() }]}
      getItemKey={(plan) => plan.trip.id}
      renderItem={(plan) => <TripRow plan={plan} />}
      footer={
        matchingPlans.length === 0 && (
          <EmptyState
            picture={<Halo icon={Search} />}
            title={t('common:search.noMatches.title')}
            message={t('list.searchHint')}
          />
        )
      }
    />
  );
}
