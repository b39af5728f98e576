import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './text';
import { useTheme } from './theme';
import { radius, spacing, type Tone } from './tokens';

export interface BarPart {
  label: string;
  /** Positive. Only its proportion to the other parts matters. */
  value: number;
  tone: Tone;
}

/** A bar divided among `parts`, above a legend that says the same in words. */
export function StackedBar({ parts }: { parts: BarPart[] }): ReactElement {
  const { colors } = useTheme();

  return (
    <>
      <View aria-hidden style={styles.bar}>
        {parts.map(({ label, value, tone }) => (
          <View key={label} style={[styles.swatch, { flexGrow: value, backgroundColor: colors[tone] }]} />
        ))}
      </View>
      <View style={styles.legend}>
        {parts.map(({ label, tone }) => (
          <View key={label} style={styles.legendEntry}>
            <View style={[styles.swatch, { backgroundColor: colors[tone] }]} />
            <Text variant="caption" color="textSecondary">
              {label}
            </Text>
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 3 },
  swatch: { width: 10, height: 10, borderRadius: radius.pill },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, rowGap: spacing.xs },
  legendEntry: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6 },
});
