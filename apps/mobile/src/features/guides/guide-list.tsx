import {
  findCityHotel,
  isLocated,
  searchGuidePlaces,
  type GuideSection,
} from '@business-travel/domain/guides';
import { getDistanceM } from '@business-travel/domain/places';
import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentTime } from '../../services';
import { Banner, SearchField, SectionList, Text } from '../../ui';
import type { CityGuideProps } from './guide-loader';
import { Attribution, LanguageLabel } from './guide-source';
import { SuggestionCard } from './itinerary/suggestion-card';
import { openPlace } from './navigation';
import { PlaceRow } from './place-row';
import { SectionSwitch } from './section-switch';

export function GuideList(props: CityGuideProps): ReactElement {
  const { plan, city, guide } = props;
  const { t } = useTranslation(['guides', 'maps']);
  const [section, setSection] = useState<GuideSection>('see');
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query.trim());
  const isBrowsing = deferredQuery === '';
  const places = useMemo(
    () =>
      isBrowsing
        ? guide.places.filter((place) => place.section === section)
        : searchGuidePlaces(guide.places, deferredQuery),
    [guide, isBrowsing, section, deferredQuery],
  );
  const hotel = findCityHotel(plan, city, useCurrentTime().now);
  const hotelCoordinates = hotel?.startLocation.coordinates;

  const header = (
    <>
      <SearchField
        label={t('maps:search.label', { name: guide.city })}
        query={query}
        onChangeQuery={setQuery}
      />
      {isBrowsing && <SuggestionCard {...props} />}
      {isBrowsing && <SectionSwitch selectedSection={section} onSelect={setSection} />}
      <LanguageLabel guide={guide} />
      {places.length === 0 && (
        <Banner
          icon={SearchX}
          title={t('noPlaces')}
          message={t(isBrowsing ? 'empty.message' : 'maps:search.noMatches')}
        />
      )}
      {hotel && places.some(isLocated) && (
        <Text variant="caption" color="textSecondary">
          {t('distancesFrom', { name: hotel.title })}
        </Text>
      )}
    </>
  );
  return (
    <SectionList
      header={header}
      sections={[{ key: 'places', items: places }]}
      getItemKey={({ id }) => id}
      renderItem={(place) => (
        <PlaceRow
          place={place}
          distanceM={hotelCoordinates && isLocated(place) ? getDistanceM(hotelCoordinates, place) : null}
          onPress={() => openPlace(props, place)}
        />
      )}
      footer={places.length > 0 && <Attribution guide={guide} />}
    />
  );
}
