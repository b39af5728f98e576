import type { AmountIssue } from '@business-travel/domain/money';
import { MAX_SHORT_TEXT_LENGTH } from '@business-travel/domain/trips';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldRow, PickerField, TextField } from '../../../ui';
import { CurrencyPicker } from '../../pickers';

export interface PriceInput {
  amount: string;
  currency: string;
}

interface PriceFieldsProps {
  value: PriceInput;
  issue: AmountIssue | undefined;
  onChange: (value: PriceInput) => void;
}

export function PriceFields({ value, issue, onChange }: PriceFieldsProps): ReactElement {
  const { t } = useTranslation(['expenses', 'trips']);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <FieldRow error={issue && t(`amountIssues.${issue}`, { currency: value.currency })}>
        <TextField
          label={t('trips:fields.price')}
          value={value.amount}
          error={issue !== undefined}
          inputMode="decimal"
          maxLength={MAX_SHORT_TEXT_LENGTH}
          onChangeText={(amount) => onChange({ ...value, amount })}
        />
        <PickerField
          label={t('columns.currency')}
          value={value.currency}
          onPress={() => setIsPickerOpen(true)}
        />
      </FieldRow>
      {isPickerOpen && (
        <CurrencyPicker
          title={t('columns.currency')}
          selectedCode={value.currency}
          onSelect={(currency) => onChange({ ...value, currency })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
