import { useState, type ReactElement } from 'react';
import { useFormatter } from '../i18n';
import { useAdapters } from '../services';
import { PickerField, type PickerFieldProps } from './picker-field';

interface DateTimeFieldProps extends Pick<PickerFieldProps, 'label' | 'error' | 'onClear'> {
  mode: 'date' | 'time';
  /** YYYY-MM-DD or HH:mm, depending on `mode`. */
  value: string | null;
  /** Where the picker opens while `value` is null. */
  suggestedValue: string;
  onChange: (value: string) => void;
}

export function DateTimeField({
  mode,
  value,
  suggestedValue,
  onChange,
  ...fieldProps
}: DateTimeFieldProps): ReactElement {
  const { DateTimePicker } = useAdapters();
  const { formatDate, formatTime } = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  const formatValue = mode === 'date' ? formatDate : formatTime;

  function confirmValue(selectedValue: string): void {
    setIsOpen(false);
    onChange(selectedValue);
  }

  return (
    <>
      <PickerField {...fieldProps} value={value && formatValue(value)} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <DateTimePicker
          mode={mode}
          title={fieldProps.label}
          initialValue={value ?? suggestedValue}
          onConfirm={confirmValue}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
