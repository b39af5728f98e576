import { formatPlainAmount, getDecimalSeparator, type AmountIssue } from '@business-travel/domain/money';
import { getMinorUnitDigits } from '@business-travel/reference-data/currencies';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { joinDetails, useFormatter } from '../../../i18n';
import {
  Card,
  createThemedStyles,
  FieldError,
  Icon,
  Input,
  MIN_TARGET_SIZE,
  radius,
  spacing,
  Text,
  Touchable,
  useFontStyle,
} from '../../../ui';
import { CurrencyPicker } from '../../pickers';

const MAX_INPUT_LENGTH = 24;

interface AmountFieldProps {
  amount: string;
  currency: string;
  suggestedCurrencies: string[];
  issue: AmountIssue | undefined;
  autoFocus: boolean;
  inputRef: Ref<TextInput>;
  onChangeAmount: (amount: string) => void;
  onChangeCurrency: (currency: string) => void;
  /** Shown under the amount. */
  children: ReactNode;
}

export function AmountField({
  amount,
  currency,
  suggestedCurrencies,
  issue,
  autoFocus,
  inputRef,
  onChangeAmount,
  onChangeCurrency,
  children,
}: AmountFieldProps): ReactElement {
  const { t } = useTranslation('expenses');
  const styles = useStyles();
  const { languageTag } = useFormatter();
  const { fontFamily, fontWeight } = useFontStyle('display');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <Card style={[styles.card, issue && styles.invalidCard]}>
      <Text aria-hidden variant="caption" color="textSecondary">
        {t('columns.amount')}
      </Text>
      <View style={styles.row}>
        <Input
          ref={inputRef}
          aria-label={t('columns.amount')}
          value={amount}
          placeholder={formatPlainAmount(0, getMinorUnitDigits(currency), getDecimalSeparator(languageTag))}
          inputMode="decimal"
          autoFocus={autoFocus}
          maxLength={MAX_INPUT_LENGTH}
          maxFontSizeMultiplier={1.2}
          onChangeText={onChangeAmount}
          style={[styles.input, { fontFamily, fontWeight }]}
        />
        <Touchable
          aria-label={joinDetails(t('columns.currency'), currency)}
          onPress={() => setIsPickerOpen(true)}
          style={styles.currency}
        >
          <Text variant="headline">{currency}</Text>
          <Icon icon={ChevronDown} size={16} color="textSecondary" />
        </Touchable>
      </View>
      <View style={styles.caption}>
        {issue ? <FieldError message={t(`amountIssues.${issue}`, { currency })} /> : children}
      </View>
      {isPickerOpen && (
        <CurrencyPicker
          title={t('columns.currency')}
          selectedCode={currency}
          suggestedCodes={suggestedCurrencies}
          onSelect={onChangeCurrency}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: spacing.xs, borderWidth: 1, borderColor: colors.surface },
  invalidCard: { borderColor: colors.danger },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  input: { flex: 1, minHeight: 52, fontSize: 40, letterSpacing: -1 },
  currency: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingStart: spacing.lg,
    paddingEnd: spacing.md,
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceMuted,
  },
  caption: { minHeight: 18 },
}));
