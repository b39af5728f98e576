import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChipRow, ChoiceChip } from './chip';
import { SectionHeader } from './section-header';
import { spacing } from './tokens';

interface ChoiceChipsProps<TValue> {
  title: string;
  values: readonly TValue[];
  selectedValue: TValue;
  getLabel: (value: TValue) => string;
  onSelect: (value: TValue) => void;
}

export function ChoiceChips<TValue extends string | number>({
  title,
  values,
  selectedValue,
  getLabel,
  onSelect,
}: ChoiceChipsProps<TValue>): ReactElement {
  return (
    <View role="radiogroup" aria-label={title} style={styles.group}>
      <SectionHeader title={title} />
      <ChipRow>
        {values.map((value) => (
          <ChoiceChip
            key={value}
            label={getLabel(value)}
            isSelected={value === selectedValue}
            onPress={() => onSelect(value)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: spacing.xs, marginBottom: -spacing.sm } });
