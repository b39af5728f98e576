import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View, type DimensionValue } from 'react-native';
import { ListCard } from './card';
import { createThemedStyles, useTheme } from './theme';
import { radius, spacing } from './tokens';

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  borderRadius?: number;
}

export function Skeleton({
  height,
  width = '100%',
  borderRadius = radius.tile,
}: SkeletonProps): ReactElement {
  return <View style={[useStyles().block, { height, width, borderRadius }]} />;
}

export function Spinner(): ReactElement {
  const { t } = useTranslation();
  return <ActivityIndicator accessible accessibilityLabel={t('loading')} color={useTheme().colors.accent} />;
}

/** The loading state of a card of rows. */
export function RowsSkeleton(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View accessible role="progressbar" aria-label={t('loading')}>
      <ListCard>
        {range(3).map((index) => (
          <View key={index} style={styles.row}>
            <Skeleton height={40} width={40} />
            <View style={styles.lines}>
              <Skeleton height={14} width="70%" />
              <Skeleton height={10} width="45%" />
            </View>
          </View>
        ))}
      </ListCard>
    </View>
  );
}

/** The loading state of a screen, with a card of `cardHeight` above the rows. */
export function ListSkeleton({ cardHeight }: { cardHeight?: number }): ReactElement {
  return (
    <View style={useStyles().list}>
      {cardHeight !== undefined && <Skeleton height={cardHeight} borderRadius={radius.card} />}
      <RowsSkeleton />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  block: { backgroundColor: colors.surfaceMuted },
  list: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  lines: { flex: 1, gap: spacing.sm },
}));
