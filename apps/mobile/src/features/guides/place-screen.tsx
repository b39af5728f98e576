import {
  findCityHotel,
  findPlaceActivity,
  isLocated,
  type GuidePlace,
  type LocatedPlace,
} from '@business-travel/domain/guides';
import { getDistanceM } from '@business-travel/domain/places';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Navigation from 'lucide-react-native/icons/navigation';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { joinDetails, useDistanceFormatter } from '../../i18n';
import { useCurrentTime } from '../../services';
import {
  Button,
  Card,
  Chip,
  ChipRow,
  Footer,
  Header,
  NotFoundScreen,
  radius,
  Screen,
  ScrollContent,
  spacing,
  Text,
} from '../../ui';
import { PlaceMarker } from '../base-map';
import { openDirections } from '../maps';
import { GuideLoader, type CityGuideProps, type GuideRouteProps } from './guide-loader';
import { GuideMap } from './guide-map';
import { Attribution, LanguageLabel } from './guide-source';
import { SECTION_STYLES } from './place-presentation';

function PlaceMap({ place }: { place: LocatedPlace }): ReactElement {
  const markers = useMemo(
    () => [
      {
        id: place.id,
        coordinates: place,
        view: <PlaceMarker {...SECTION_STYLES[place.section]} title={place.name} />,
      },
    ],
    [place],
  );
  return (
    <View style={styles.map}>
      <GuideMap markers={markers} height={240} />
    </View>
  );
}

function PlaceDetails({ plan, city, guide, place }: CityGuideProps & { place: GuidePlace }): ReactElement {
  const { t } = useTranslation(['guides', 'maps']);
  const formatDistance = useDistanceFormatter();
  const hotelCoordinates = findCityHotel(plan, city, useCurrentTime().now)?.startLocation.coordinates;
  const hotelDistance =
    hotelCoordinates &&
    isLocated(place) &&
    t('fromHotel', { distance: formatDistance(getDistanceM(hotelCoordinates, place)) });
  const details = joinDetails(place.address, hotelDistance);
  return (
    <Screen>
      <Header title={guide.city} />
      <ScrollContent>
        {isLocated(place) && <PlaceMap place={place} />}
        <View style={styles.heading}>
          <Text role="heading" variant="display">
            {place.name}
          </Text>
          {details !== '' && <Text color="textSecondary">{details}</Text>}
        </View>
        <ChipRow>
          <Chip {...SECTION_STYLES[place.section]} label={t(`sections.${place.section}`)} />
          {findPlaceActivity(plan, place) && (
            <Chip icon={CalendarCheck} tone="success" label={t('onTimeline')} />
          )}
        </ChipRow>
        {place.text !== '' && (
          <Card>
            <LanguageLabel guide={guide} />
            <Text selectable accessibilityLanguage={guide.language} style={styles.text}>
              {place.text}
            </Text>
          </Card>
        )}
        <Attribution guide={guide} />
      </ScrollContent>
      {isLocated(place) && (
        <Footer>
          <Button
            icon={Navigation}
            label={t('maps:directions.title')}
            onPress={() => openDirections(plan.trip.id, place)}
          />
        </Footer>
      )}
    </Screen>
  );
}

export function PlaceScreen({
  placeId,
  ...route
}: GuideRouteProps & { placeId: string | undefined }): ReactElement {
  return (
    <GuideLoader {...route}>
      {(props) => {
        const place = props.guide.places.find(({ id }) => id === placeId);
        return place ? <PlaceDetails {...props} place={place} /> : <NotFoundScreen />;
      }}
    </GuideLoader>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden', borderRadius: radius.card },
  heading: { gap: spacing.xs },
  text: { lineHeight: 23, writingDirection: 'ltr' },
});
