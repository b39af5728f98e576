import { isSameMetropolitanArea } from '@business-travel/domain/places';
import { getDateInZone, type DateRange } from '@business-travel/domain/time';
import { deriveStops, getCurrentCity, type TripPlan } from '@business-travel/domain/trips';
import { listWeatherCities, type CityWeather } from '@business-travel/domain/weather';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails, useFormatter } from '../../i18n';
import { useCurrentTime, useLocalQuery } from '../../services';
import {
  Banner,
  Card,
  ChipRow,
  ChoiceChip,
  EmptyState,
  Halo,
  Header,
  QueryView,
  RecordLoader,
  Screen,
  ScrollContent,
  SectionHeader,
  Text,
} from '../../ui';
import { OfflineBanner } from '../sync-status';
import { tripPlanQuery } from '../trips';
import { DailyForecast } from './daily-forecast';
import { findCityWeather, tripWeatherQuery } from './queries';
import { SkyCard } from './sky-card';

function CityForecast({
  weather,
  stays,
}: {
  weather: CityWeather | undefined;
  stays: DateRange[];
}): ReactElement {
  const { t } = useTranslation('weather');
  const { formatAge, formatDateRange } = useFormatter();
  const { now } = useCurrentTime();
  const today = weather ? getDateInZone(now, weather.city.timeZone) : '';
  const days = weather?.forecast.filter(({ date }) => date >= today) ?? [];
  const lastDate = days.at(-1)?.date;

  if (!weather?.fetchedAt || !lastDate) {
    return (
      <EmptyState
        picture={<Halo icon={CloudOff} tone="textSecondary" />}
        title={t(weather?.isUnavailable ? 'unavailable' : 'emptyTitle')}
        message={t('emptyMessage')}
      />
    );
  }
  return (
    <>
      {weather.isUnavailable && <Banner icon={CloudOff} title={t('unavailable')} message={t('lastKnown')} />}
      <SkyCard weather={weather} />
      <SectionHeader title={joinDetails(weather.city.name, ...stays.map(formatDateRange))} />
      <Card>
        {stays.every(({ startDate }) => startDate > lastDate) && (
          <Banner icon={CalendarClock} title={t('beyondForecast')} />
        )}
        <DailyForecast days={days} stays={stays} />
      </Card>
      <Text variant="caption" color="textSecondary" isCentered>
        {joinDetails(t('updated', { age: formatAge(weather.fetchedAt) }), weather.attribution)}
      </Text>
    </>
  );
}

function TripForecast({ plan, forecasts }: { plan: TripPlan; forecasts: CityWeather[] }): ReactElement {
  const { now } = useCurrentTime();
  const stops = deriveStops(plan.trip, plan.segments);
  const cities = listWeatherCities(plan);
  const [city, setCity] = useState(() => getCurrentCity(plan.trip, stops, now));

  return (
    <ScrollContent>
      <OfflineBanner />
      {cities.length > 1 && (
        <ChipRow>
          {cities.map((option, index) => (
            <ChoiceChip
              key={index}
              label={option.name}
              isSelected={isSameMetropolitanArea(option, city)}
              onPress={() => setCity(option)}
            />
          ))}
        </ChipRow>
      )}
      <CityForecast
        weather={findCityWeather(forecasts, city)}
        stays={stops.filter((stop) => isSameMetropolitanArea(stop.city, city))}
      />
    </ScrollContent>
  );
}

export function WeatherScreen({ tripId }: { tripId: string }): ReactElement {
  const { t } = useTranslation('weather');
  const weatherQuery = useLocalQuery(tripWeatherQuery, tripId);

  return (
    <RecordLoader query={useLocalQuery(tripPlanQuery, tripId)}>
      {(plan) => (
        <Screen>
          <Header title={t('title')} />
          <QueryView query={weatherQuery}>
            {(forecasts) => <TripForecast plan={plan} forecasts={forecasts} />}
          </QueryView>
        </Screen>
      )}
    </RecordLoader>
  );
}
