import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import X from 'lucide-react-native/icons/x';
import { Children, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isValidationCode } from '../i18n/validation-codes';
import { Icon, IconTile, type IconComponent } from './icon';
import { IconButton } from './icon-button';
import { Text } from './text';
import { createThemedStyles } from './theme';
import { radius, spacing } from './tokens';
import { Touchable } from './touchable';

/** Schemas in `domain` use codes such as `required` as their messages. This translates them. */
export function useValidationMessage(): (code: string | undefined) => string | undefined {
  const { t } = useTranslation();
  return (code) =>
    code === undefined ? undefined : t(`validation.${isValidationCode(code) ? code : 'invalid'}`);
}

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  const styles = useFieldStyles();
  if (!message) return null;
  return (
    <View accessible role="alert" aria-live="polite" style={styles.error}>
      <Icon icon={CircleAlert} color="danger" size={17} />
      <Text variant="caption" color="danger">
        {message}
      </Text>
    </View>
  );
}

/** Fields side by side, with one error line under the row. */
export function FieldRow({ error, children }: { error?: string; children: ReactNode }): ReactElement {
  const styles = useFieldStyles();
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
      </View>
      <FieldError message={error} />
    </View>
  );
}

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
  const styles = useFieldStyles();
  const isClearable = onClear !== undefined && value !== null;
  return (
    <View style={styles.container}>
      <View style={[styles.frame, Boolean(error) && styles.invalidFrame]}>
        <Touchable onPress={onPress} style={[styles.pickerContent, isClearable && styles.clearableContent]}>
          {icon && <IconTile icon={icon} tone="accent" />}
          <View style={styles.cell}>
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
      </View>
      {typeof error === 'string' && <FieldError message={error} />}
    </View>
  );
}

export const useFieldStyles = createThemedStyles((colors) => ({
  container: { gap: spacing.sm },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  focusedFrame: { borderColor: colors.accent },
  invalidFrame: { borderColor: colors.danger },
  pickerContent: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingStart: 15,
    paddingEnd: 15,
    paddingVertical: 10,
  },
  clearableContent: { paddingEnd: 0 },
  row: { flexDirection: 'row', gap: spacing.md },
  cell: { flex: 1 },
  error: { flexDirection: 'row', gap: 6, paddingHorizontal: spacing.xs },
}));
