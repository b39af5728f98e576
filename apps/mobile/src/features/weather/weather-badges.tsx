import { deriveStops, getCurrentCity, getTripStatus } from '@business-travel/domain/trips';
import { findCurrentWeather } from '@business-travel/domain/weather';
import { router } from 'expo-router';
import Thermometer from 'lucide-react-native/icons/thermometer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { joinDetails } from '../../i18n';
import { useCurrentTime, useLocalQuery, type SlotProps } from '../../services';
import { ChipButton, Icon, spacing, Text } from '../../ui';
import { findCityWeather, tripWeatherQuery } from './queries';
import { getConditionStyle, useTemperatureFormatter } from './weather-presentation';

export function WeatherBadge({ plan: { trip, segments } }: SlotProps['tripBadge']): ReactNode {
  const { t } = useTranslation('weather');
  const formatTemperature = useTemperatureFormatter();
  const currentTime = useCurrentTime();
  const city = getCurrentCity(trip, deriveStops(trip, segments), currentTime.now);
  const weather = findCityWeather(useLocalQuery(tripWeatherQuery, trip.id).data, city);
  if (getTripStatus(trip, segments, currentTime) === 'past') return null;
  const current = weather && findCurrentWeather(weather, currentTime.now);
  return (
    <ChipButton
      tone="text"
      icon={current ? getConditionStyle(current).icon : Thermometer}
      label={
        current ? `${formatTemperature(current.tempC)} ${t(`conditions.${current.condition}`)}` : t('title')
      }
      onPress={() => router.push(`/weather?tripId=${trip.id}`)}
    />
  );
}

export function DayWeather({ plan, day }: SlotProps['timelineDayAccessory']): ReactNode {
  const { t } = useTranslation('weather');
  const formatTemperature = useTemperatureFormatter();
  const weather = findCityWeather(useLocalQuery(tripWeatherQuery, plan.trip.id).data, day.city);
  const forecast = weather?.forecast.find(({ date }) => date === day.date);
  if (!forecast) return null;
  const temperatures = `${formatTemperature(forecast.minC)} / ${formatTemperature(forecast.maxC)}`;
  return (
    <View
      accessible
      role="img"
      aria-label={joinDetails(t(`conditions.${forecast.condition}`), temperatures)}
      style={styles.day}
    >
      <Icon icon={getConditionStyle(forecast).icon} color="textSecondary" size={16} />
      <Text variant="captionStrong" color="textSecondary">
        {temperatures}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ day: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs } });
