import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { useFormatter } from '../i18n';
import type { DateTimePickerProps } from '../ports/date-time-picker';
import { Button, Sheet, useTheme } from '../ui';

type Mode = DateTimePickerProps['mode'];

/** The pickers work in the device zone. Noon and a mid-January date avoid daylight saving gaps. */
function toDeviceDate(mode: Mode, value: string): Date {
  return new Date(mode === 'date' ? `${value}T12:00:00` : `2000-01-20T${value}:00`);
}

function fromDeviceDate(mode: Mode, date: Date): string {
  const wallClockMs = Date.UTC(
    date.getFullYear(),
    date.getMonth(),
    date.getDate(),
    date.getHours(),
    date.getMinutes(),
  );
  const wallClockText = new Date(wallClockMs).toISOString();
  return mode === 'date' ? wallClockText.slice(0, 10) : wallClockText.slice(11, 16);
}

function AndroidPicker({ mode, initialValue, onConfirm, onCancel }: DateTimePickerProps): ReactElement {
  const { uses12HourClock } = useFormatter();
  // The dialog resets whenever a prop changes, so the element is created once.
  const [dialog] = useState(() => (
    <DateTimePicker
      mode={mode}
      value={toDeviceDate(mode, initialValue)}
      is24Hour={!uses12HourClock}
      onValueChange={(_event, date) => onConfirm(fromDeviceDate(mode, date))}
      onDismiss={onCancel}
    />
  ));
  return dialog;
}

function IosPicker({ mode, title, initialValue, onConfirm, onCancel }: DateTimePickerProps): ReactElement {
  const { t } = useTranslation();
  const { languageTag } = useFormatter();
  const { scheme, colors } = useTheme();
  const [date, setDate] = useState(() => toDeviceDate(mode, initialValue));
  return (
    <Sheet title={title} onClose={onCancel}>
      <DateTimePicker
        mode={mode}
        value={date}
        display={mode === 'date' ? 'inline' : 'spinner'}
        locale={languageTag}
        themeVariant={scheme}
        accentColor={colors.accent}
        style={styles.iosPicker}
        onValueChange={(_event, selectedDate) => setDate(selectedDate)}
      />
      <Button label={t('actions.done')} onPress={() => onConfirm(fromDeviceDate(mode, date))} />
    </Sheet>
  );
}

export const SystemDateTimePicker = Platform.OS === 'android' ? AndroidPicker : IosPicker;

const styles = StyleSheet.create({ iosPicker: { alignSelf: 'center' } });
