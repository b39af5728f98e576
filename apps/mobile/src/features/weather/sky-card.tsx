import { getZonedTime } from '@business-travel/domain/time';
import { findCurrentWeather, type CityWeather, type WeatherCondition } from '@business-travel/domain/weather';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { joinDetails, useFormatter } from '../../i18n';
import { useCurrentTime } from '../../services';
import { Card, getTint, Icon, MAX_FONT_SCALES, spacing, Text, THEMES, ThemeScope } from '../../ui';
import { getConditionStyle, useTemperatureFormatter } from './weather-presentation';

/** Enough for "11:00 PM" at the default text size, with a share of the margins. */
const HOURLY_COLUMN_WIDTH = 75;
const HOURLY_STEP = 3;

/** From the top to the bottom. The dark theme's text has a contrast of at least 4.5 on each. */
const SKY_GRADIENTS = {
  night: ['#0B1A3A', '#27407A'],
  fair: ['#1848C4', '#2868D6'],
  overcast: ['#33425E', '#55678A'],
} as const;

function getSkyGradient({
  condition,
  isNight,
}: {
  condition: WeatherCondition;
  isNight?: boolean;
}): readonly [string, string] {
  if (isNight) return SKY_GRADIENTS.night;
  return condition === 'clear' || condition === 'partlyCloudy' ? SKY_GRADIENTS.fair : SKY_GRADIENTS.overcast;
}

function HourlyForecast({ weather }: { weather: CityWeather }): ReactElement {
  const { t } = useTranslation('weather');
  const { formatTime } = useFormatter();
  const formatTemperature = useTemperatureFormatter();
  const { now } = useCurrentTime();
  const { width, fontScale } = useWindowDimensions();
  const hours = weather.hours
    .filter(({ startAt }) => startAt > now)
    .filter((_hour, index) => index % HOURLY_STEP === 0)
    .slice(0, Math.floor(width / (HOURLY_COLUMN_WIDTH * Math.min(fontScale, MAX_FONT_SCALES.title))));

  return (
    <View style={[styles.row, styles.hours]}>
      {hours.map((hour) => {
        const time = formatTime(getZonedTime(hour.startAt, weather.city.timeZone));
        const temperature = formatTemperature(hour.tempC);
        return (
          <View
            key={hour.startAt}
            accessible
            role="img"
            aria-label={joinDetails(time, t(`conditions.${hour.condition}`), temperature)}
            style={styles.hour}
          >
            <Text variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALES.title} isCentered>
              {time}
            </Text>
            <Icon icon={getConditionStyle(hour).icon} size={22} />
            <Text variant="headline">{temperature}</Text>
          </View>
        );
      })}
    </View>
  );
}

/** The weather now and in the next hours, on the colour of the sky. Renders nothing once the forecast has run out. */
export function SkyCard({ weather }: { weather: CityWeather }): ReactNode {
  const { t } = useTranslation('weather');
  const formatTemperature = useTemperatureFormatter();
  const current = findCurrentWeather(weather, useCurrentTime().now);
  if (!current) return null;

  const [topColor, bottomColor] = getSkyGradient(current);
  return (
    <ThemeScope scheme="dark">
      <Card style={[styles.card, { backgroundColor: bottomColor }]}>
        <View style={StyleSheet.absoluteFill}>
          <Svg width="100%" height="100%">
            <Defs>
              <LinearGradient id="sky" x1="0" y1="0" x2="0" y2="1">
                <Stop offset="0" stopColor={topColor} />
                <Stop offset="1" stopColor={bottomColor} />
              </LinearGradient>
            </Defs>
            <Rect width="100%" height="100%" fill="url(#sky)" />
          </Svg>
        </View>
        <View style={styles.row}>
          <View accessible style={styles.summary}>
            <Text variant="display" style={styles.temperature}>
              {formatTemperature(current.tempC)}
            </Text>
            <Text variant="headline">{joinDetails(t('now'), t(`conditions.${current.condition}`))}</Text>
          </View>
          <Icon icon={getConditionStyle(current).icon} size={68} />
        </View>
        <HourlyForecast weather={weather} />
      </Card>
    </ThemeScope>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, overflow: 'hidden' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.xs,
  },
  summary: { flex: 1 },
  temperature: { fontSize: 64, lineHeight: 72 },
  hours: { paddingTop: spacing.md, borderTopWidth: 1, borderColor: getTint(THEMES.dark.colors.text) },
  hour: { flexShrink: 1, alignItems: 'center', gap: spacing.sm },
});
