import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { ListCard } from './card';
import { Icon } from './icon';
import { ListRow } from './list-row';
import { Touchable } from './touchable';

interface ChoiceListProps<TValue> {
  values: readonly TValue[];
  selectedValue: TValue;
  getLabel: (value: TValue) => string;
  onSelect: (value: TValue) => void;
}

/** A card of mutually exclusive options. */
export function ChoiceList<TValue extends string>({
  values,
  selectedValue,
  getLabel,
  onSelect,
}: ChoiceListProps<TValue>): ReactElement {
  return (
    <ListCard>
      {values.map((value) => (
        <Touchable
          key={value}
          role="radio"
          aria-checked={value === selectedValue}
          onPress={() => onSelect(value)}
        >
          <ListRow
            title={getLabel(value)}
            titleColor={value === selectedValue ? 'accent' : 'text'}
            trailing={value === selectedValue && <Icon icon={Check} color="accent" />}
          />
        </Touchable>
      ))}
    </ListCard>
  );
}
