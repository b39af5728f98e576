import type { IsoDate } from '@business-travel/domain/time';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFormatter } from '../../i18n';
import { createThemedStyles, radius, spacing, Text, useIsLargeText } from '../../ui';

export function DateTile({ date }: { date: IsoDate }): ReactNode {
  const styles = useStyles();
  const { formatMonth } = useFormatter();
  if (useIsLargeText()) return null;

  return (
    <View aria-hidden style={styles.tile}>
      <Text variant="micro" color="textSecondary" style={styles.month}>
        {formatMonth(date)}
      </Text>
      <Text variant="title" style={styles.day}>
        {Number(date.slice(8))}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    minWidth: 48,
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xxs,
    borderRadius: radius.tile,
    backgroundColor: colors.surfaceMuted,
  },
  month: { textTransform: 'uppercase' },
  day: { fontSize: 20, lineHeight: 23 },
}));
