import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Children, createContext, use, useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Platform, View } from 'react-native';
import { isValidationCode } from '../i18n/validation-codes';
import { ListCard } from './card';
import { Icon } from './icon';
import { Text } from './text';
import { createThemedStyles } from './theme';
import { radius, spacing } from './tokens';
import { useIsLargeText } from './use-is-large-text';

/** Schemas in `domain` use codes such as `required` as their messages. This translates them. */
export function useValidationMessage(): (code: string | undefined) => string | undefined {
  const { t } = useTranslation();
  return (code) =>
    code === undefined ? undefined : t(`validation.${isValidationCode(code) ? code : 'invalid'}`);
}

const IsInGroupContext = createContext(false);

/** Related fields in one card. */
export function FieldGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <IsInGroupContext value>
      <ListCard>{children}</ListCard>
    </IsInGroupContext>
  );
}

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  const styles = useFieldStyles();
  const isInGroup = use(IsInGroupContext);

  // VoiceOver has no live regions.
  useEffect(() => {
    if (message && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <View accessible role="alert" aria-live="polite" style={[styles.error, isInGroup && styles.groupedError]}>
      <Icon icon={CircleAlert} color="danger" size={17} />
      <Text variant="caption" color="danger">
        {message}
      </Text>
    </View>
  );
}

/** Fields side by side, with one error line under the row. Large text stacks them. */
export function FieldRow({ error, children }: { error?: string; children: ReactNode }): ReactElement {
  const styles = useFieldStyles();

  return (
    <View style={styles.container}>
      {useIsLargeText() ? (
        children
      ) : (
        <View style={styles.row}>
          {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
        </View>
      )}
      <FieldError message={error} />
    </View>
  );
}

interface FieldFrameProps {
  /** A message to show under the field, or `true` when a `FieldRow` shows it. */
  error?: string | boolean;
  isFocused?: boolean;
  children: ReactNode;
}

export function FieldFrame({ error, isFocused, children }: FieldFrameProps): ReactElement {
  const styles = useFieldStyles();
  const isInGroup = use(IsInGroupContext);

  return (
    <View style={styles.container}>
      <View
        style={[
          styles.frame,
          isInGroup && styles.groupedFrame,
          isFocused && styles.focusedFrame,
          Boolean(error) && styles.invalidFrame,
        ]}
      >
        {children}
      </View>
      {typeof error === 'string' && <FieldError message={error} />}
    </View>
  );
}

const useFieldStyles = createThemedStyles((colors) => ({
  container: { gap: spacing.sm },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  groupedFrame: { borderRadius: radius.card },
  focusedFrame: { borderColor: colors.accent },
  invalidFrame: { borderColor: colors.danger },
  row: { flexDirection: 'row', gap: spacing.md },
  // The background makes a field look as tall as a neighbour whose value wraps.
  cell: { flex: 1, borderRadius: radius.card, backgroundColor: colors.surface },
  error: { flexDirection: 'row', gap: 6, paddingHorizontal: spacing.xs },
  groupedError: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
}));
