import { EXPENSE_CATEGORIES, type ExpenseCategory } from '@business-travel/domain/expenses';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  ChoiceChips,
  createThemedStyles,
  IconTile,
  radius,
  spacing,
  Text,
  Touchable,
  useIsLargeText,
} from '../../../ui';
import { CATEGORY_STYLES } from '../categories';

interface CategoryPickerProps {
  selectedCategory: ExpenseCategory;
  onSelect: (category: ExpenseCategory) => void;
}

export function CategoryPicker({ selectedCategory, onSelect }: CategoryPickerProps): ReactElement {
  const { t } = useTranslation('expenses');
  const styles = useStyles();
  if (useIsLargeText()) {
    return (
      <ChoiceChips
        title={t('columns.category')}
        values={EXPENSE_CATEGORIES}
        selectedValue={selectedCategory}
        getLabel={(category) => t(`categories.${category}`)}
        onSelect={onSelect}
      />
    );
  }

  return (
    <View role="radiogroup" aria-label={t('columns.category')} style={styles.group}>
      {EXPENSE_CATEGORIES.map((category) => {
        const isSelected = category === selectedCategory;
        return (
          <Touchable
            key={category}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(category)}
            style={styles.option}
          >
            <View style={[styles.ring, isSelected && styles.selectedRing]}>
              <IconTile {...CATEGORY_STYLES[category]} />
            </View>
            <Text variant="micro" color={isSelected ? 'accent' : 'textSecondary'}>
              {t(`categories.${category}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: spacing.xs,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  option: { flexGrow: 1, alignItems: 'center', gap: spacing.xxs, paddingVertical: 6, paddingHorizontal: 1 },
  ring: { padding: spacing.xxs, borderWidth: 2, borderRadius: radius.tile + 4, borderColor: 'transparent' },
  selectedRing: { borderColor: colors.accent },
}));
