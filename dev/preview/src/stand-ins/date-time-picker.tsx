import type { DateTimePickerProps } from '@business-travel/mobile/src/ports/date-time-picker';
import { Button, radius, Sheet, spacing, useTheme } from '@business-travel/mobile/src/ui';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

export function BrowserDateTimePicker({
  mode,
  title,
  initialValue,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const [value, setValue] = useState(initialValue);
  const style = {
    padding: spacing.lg,
    border: 0,
    borderRadius: radius.control,
    font: '18px Inter_500Medium',
    background: colors.surface,
    color: colors.text,
    colorScheme: scheme,
  };
  return (
    <Sheet title={title} onClose={onCancel}>
      <input
        type={mode}
        aria-label={title}
        value={value}
        onChange={(event) => setValue(event.target.value)}
        style={style}
      />
      <Button
        label={t('actions.done')}
        state={value === '' ? 'disabled' : 'enabled'}
        onPress={() => onConfirm(value)}
      />
    </Sheet>
  );
}
