import { isSameMetropolitanArea } from '@business-travel/domain/places';
import { getDateInZone, getZonedTime, type DateRange } from '@business-travel/domain/time';
import { deriveStops, type TripPlan } from '@business-travel/domain/trips';
import { findCurrentWeather, listWeatherCities, type CityWeather } from '@business-travel/domain/weather';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { joinDetails, useFormatter } from '../../i18n';
import { useCurrentTime, useLocalQuery } from '../../services';
import {
  Banner,
  Card,
  createThemedStyles,
  EmptyState,
  Halo,
  Header,
  Icon,
  QueryView,
  RecordLoader,
  Screen,
  ScrollContent,
  SectionHeader,
  spacing,
  Text,
} from '../../ui';
import { OfflineBanner } from '../sync-status';
import { tripPlanQuery } from '../trips';
import { DailyForecast } from './daily-forecast';
import { findCityWeather, tripWeatherQuery } from './queries';
import { getConditionStyle, useTemperatureFormatter } from './weather-presentation';

const HOURLY_COLUMN_COUNT = 5;
const HOURLY_STEP = 3;

function CurrentConditions({ weather }: { weather: CityWeather }): ReactNode {
  const { t } = useTranslation('weather');
  const styles = useStyles();
  const { formatTime } = useFormatter();
  const formatTemperature = useTemperatureFormatter();
  const { now } = useCurrentTime();
  const current = findCurrentWeather(weather, now);
  if (!current) return null;
  const hours = weather.hours
    .filter(({ startAt }) => startAt > now)
    .filter((_hour, index) => index % HOURLY_STEP === 0)
    .slice(0, HOURLY_COLUMN_COUNT);
  return (
    <>
      <View style={styles.row}>
        <View style={styles.summary}>
          <Text variant="display">{formatTemperature(current.tempC)}</Text>
          <Text variant="bodyStrong">{joinDetails(t('now'), t(`conditions.${current.condition}`))}</Text>
        </View>
        <Icon {...getConditionStyle(current)} size={52} />
      </View>
      <View style={[styles.row, styles.hours]}>
        {hours.map((hour) => (
          <View key={hour.startAt} style={styles.hour}>
            <Text variant="caption" color="textSecondary" isCentered>
              {formatTime(getZonedTime(hour.startAt, weather.city.timeZone))}
            </Text>
            <Icon {...getConditionStyle(hour)} />
            <Text variant="bodyStrong">{formatTemperature(hour.tempC)}</Text>
          </View>
        ))}
      </View>
    </>
  );
}

function CityForecast({
  weather,
  stays,
}: {
  weather: CityWeather | undefined;
  stays: DateRange[];
}): ReactElement {
  const { t } = useTranslation('weather');
  const { formatAge } = useFormatter();
  const { now } = useCurrentTime();
  const today = weather ? getDateInZone(now, weather.city.timeZone) : '';
  const days = weather?.forecast.filter(({ date }) => date >= today) ?? [];
  const lastDate = days.at(-1)?.date;
  if (!weather?.fetchedAt || !lastDate) {
    return (
      <Card>
        <EmptyState
          picture={<Halo icon={CloudOff} tone="textSecondary" />}
          title={t(weather?.isUnavailable ? 'unavailable' : 'emptyTitle')}
          message={t('emptyMessage')}
        />
      </Card>
    );
  }
  return (
    <Card>
      {weather.isUnavailable && <Banner icon={CloudOff} title={t('unavailable')} message={t('lastKnown')} />}
      <CurrentConditions weather={weather} />
      <DailyForecast days={days} stays={stays} />
      {stays.every(({ startDate }) => startDate > lastDate) && (
        <Banner icon={CalendarClock} title={t('beyondForecast')} />
      )}
      <Text variant="caption" color="textSecondary">
        {joinDetails(t('updated', { age: formatAge(weather.fetchedAt) }), weather.attribution)}
      </Text>
    </Card>
  );
}

function TripForecast({ plan, cities }: { plan: TripPlan; cities: CityWeather[] }): ReactElement {
  const { formatDateRange } = useFormatter();
  const stops = deriveStops(plan.trip, plan.segments);
  return (
    <ScrollContent>
      <OfflineBanner />
      {listWeatherCities(plan).map((city, index) => {
        const stays = stops.filter((stop) => isSameMetropolitanArea(stop.city, city));
        return (
          <Fragment key={index}>
            <SectionHeader title={joinDetails(city.name, ...stays.map(formatDateRange))} />
            <CityForecast weather={findCityWeather(cities, city)} stays={stays} />
          </Fragment>
        );
      })}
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
            {(cities) => <TripForecast plan={plan} cities={cities} />}
          </QueryView>
        </Screen>
      )}
    </RecordLoader>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  summary: { flex: 1 },
  hours: { paddingVertical: spacing.md, borderTopWidth: 1, borderBottomWidth: 1, borderColor: colors.border },
  hour: { flexShrink: 1, alignItems: 'center', gap: 6 },
}));
