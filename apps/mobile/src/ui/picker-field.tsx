import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { FieldFrame } from './field';
import { Icon, IconTile, type IconComponent } from './icon';
import { IconButton } from './icon-button';
import { Text } from './text';
import { spacing } from './tokens';
import { Touchable } from './touchable';

export interface PickerFieldProps {
  label: string;
  value: string | null;
  icon?: IconComponent;
  /** A message to show under the field, or `true` when a `FieldRow` shows it. */
  error?: string | boolean;
  onPress: () => void;
  /** Shows a button that empties an optional field. */
  onClear?: () => void;
}

/** A field whose value is chosen on another surface. */
export function PickerField({ label, value, icon, error, onPress, onClear }: PickerFieldProps): ReactElement {
  const { t } = useTranslation();
  const isClearable = onClear !== undefined && value !== null;

  function openPicker(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <FieldFrame error={error}>
      <Touchable onPress={openPicker} style={[styles.content, isClearable && styles.clearableContent]}>
        {icon && <IconTile icon={icon} tone="accent" />}
        <View style={styles.text}>
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
          <Text variant="value" color={value === null ? 'accent' : 'text'}>
            {value ?? t('actions.choose')}
          </Text>
        </View>
        {icon && !isClearable && <Icon icon={ChevronRight} color="textSecondary" isDirectional />}
      </Touchable>
      {isClearable && (
        <IconButton
          icon={X}
          variant="plain"
          accessibilityLabel={t('actions.clearField', { label })}
          onPress={onClear}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingStart: 15,
    paddingEnd: 15,
    paddingVertical: 10,
  },
  clearableContent: { paddingEnd: 0 },
  text: { flex: 1 },
});
