import type { DateRange } from '@business-travel/domain/time';
import type { ForecastDay } from '@business-travel/domain/weather';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatter } from '../../i18n';
import { createThemedStyles, Icon, radius, spacing, Text, useIsLargeText } from '../../ui';
import { getConditionStyle, useTemperatureFormatter } from './weather-presentation';

interface DailyForecastProps {
  days: ForecastDay[];
  /** The days in these ranges are emphasized. */
  stays: DateRange[];
}

/** One row per day, with its temperature range on a scale that all rows share. */
export function DailyForecast({ days, stays }: DailyForecastProps): ReactNode {
  const { t } = useTranslation('weather');
  const styles = useStyles();
  const { formatDate } = useFormatter();
  const formatTemperature = useTemperatureFormatter();
  const isLargeText = useIsLargeText();
  const lowestC = Math.min(...days.map(({ minC }) => minC));
  const highestC = Math.max(...days.map(({ maxC }) => maxC));

  return days.map((day) => {
    const isStayDay = stays.some(({ startDate, endDate }) => startDate <= day.date && day.date <= endDate);
    return (
      <View key={day.date} style={styles.row}>
        <Text
          variant={isStayDay ? 'captionStrong' : 'caption'}
          color={isStayDay ? 'text' : 'textSecondary'}
          style={isLargeText ? styles.wideDate : styles.date}
        >
          {formatDate(day.date)}
        </Text>
        <View accessible role="img" aria-label={t(`conditions.${day.condition}`)}>
          <Icon {...getConditionStyle(day)} />
        </View>
        <Text color="textSecondary" isTabular isCentered style={styles.temperature}>
          {formatTemperature(day.minC)}
        </Text>
        {!isLargeText && (
          <View style={styles.scale}>
            <View style={{ flexGrow: day.minC - lowestC }} />
            <View style={[styles.range, isStayDay && styles.stayRange, { flexGrow: day.maxC - day.minC }]} />
            <View style={{ flexGrow: highestC - day.maxC }} />
          </View>
        )}
        <Text variant="bodyStrong" isTabular isCentered style={styles.temperature}>
          {formatTemperature(day.maxC)}
        </Text>
      </View>
    );
  });
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  date: { width: 90 },
  wideDate: { flex: 1 },
  temperature: { minWidth: 36 },
  scale: {
    flex: 1,
    flexDirection: 'row',
    height: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceMuted,
  },
  range: { minWidth: 6, borderRadius: radius.pill, backgroundColor: colors.textSecondary, opacity: 0.45 },
  stayRange: { backgroundColor: colors.accent, opacity: 1 },
}));
