import { DURATION_CATEGORIES, type DurationCategory } from '@business-travel/domain/guides';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipRow, ChoiceChip } from '../../../ui';

interface DurationChipsProps {
  selectedCategory: DurationCategory;
  onSelect: (category: DurationCategory) => void;
}

export function DurationChips({ selectedCategory, onSelect }: DurationChipsProps): ReactElement {
  const { t } = useTranslation('guides');
  return (
    <ChipRow>
      {DURATION_CATEGORIES.map((category) => (
        <ChoiceChip
          key={category}
          label={t(`durations.${category}`)}
          isSelected={category === selectedCategory}
          onPress={() => onSelect(category)}
        />
      ))}
    </ChipRow>
  );
}
