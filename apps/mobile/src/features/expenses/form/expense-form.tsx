import type { AttachmentFile } from '@business-travel/domain/attachments';
import {
  findDuplicate,
  MAX_EXPENSE_NOTE_LENGTH,
  MAX_RECEIPT_COUNT,
  type Expense,
} from '@business-travel/domain/expenses';
import { getDecimalSeparator } from '@business-travel/domain/money';
import Copy from 'lucide-react-native/icons/copy';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n';
import { reportError } from '../../../report-error';
import { useAccountServices, useLocalQuery } from '../../../services';
import {
  Banner,
  Button,
  createFormResolver,
  DateTimeField,
  FormScreen,
  FormTextField,
  navigateBack,
  useAction,
  useDiscardGuard,
  useValidationMessage,
} from '../../../ui';
import { discardDraftFiles, PhotoField, usePhotoList } from '../../attachments';
import { expensesQuery } from '../queries';
import { AmountField } from './amount-field';
import { CategoryPicker } from './category-picker';
import { ConversionPreview } from './conversion-preview';
import { DeleteButton } from './delete-button';
import {
  createExpenseFormSchema,
  parseFormAmount,
  type ExpenseFields,
  type ExpenseFormValues,
} from './form-values';

export type SavedFields = ExpenseFields & Pick<Expense, 'isConfirmedDistinct'>;

interface ExpenseFormProps {
  title: string;
  tripId: string;
  expenseId: string;
  initialValues: ExpenseFormValues;
  initialReceipts: AttachmentFile[];
  suggestedCurrencies: string[];
  /** The field that takes the focus when the form opens. */
  firstField?: 'amount' | 'receipt';
  onSave: (fields: SavedFields, receipts: AttachmentFile[]) => Promise<void>;
  onDelete?: () => Promise<void>;
}

/** When the form closes, deletes those of `files` that it did not save. */
function useDraftCleanup(files: AttachmentFile[]): void {
  const account = useAccountServices();
  const discardFiles = useEffectEvent(() => {
    if (!account.closeSignal.aborted) discardDraftFiles(account, files).catch(reportError);
  });
  useEffect(() => () => discardFiles(), []);
}

export function ExpenseForm({
  title,
  tripId,
  expenseId,
  initialValues,
  initialReceipts,
  suggestedCurrencies,
  firstField,
  onSave,
  onDelete,
}: ExpenseFormProps): ReactElement {
  const { t } = useTranslation('expenses');
  const getValidationMessage = useValidationMessage();
  const separator = getDecimalSeparator(useFormatter().languageTag);
  const {
    control,
    handleSubmit,
    formState: { errors, isDirty },
  } = useForm({
    resolver: createFormResolver(createExpenseFormSchema(separator)),
    defaultValues: initialValues,
  });
  const { ref: amountRef, ...amount } = useController({ control, name: 'amount' }).field;
  const currency = useController({ control, name: 'currency' }).field;
  const category = useController({ control, name: 'category' }).field;
  const date = useController({ control, name: 'date' }).field;
  const receipts = usePhotoList(initialReceipts);
  const allowLeaving = useDiscardGuard(isDirty || receipts.hasChanges);
  useDraftCleanup(receipts.files);

  const expenses = useLocalQuery(expensesQuery, tripId).data ?? [];
  const { minorUnits, issue } = parseFormAmount(amount.value, currency.value, separator);
  const payment = issue ? null : { amountMinorUnits: minorUnits, currency: currency.value, date: date.value };
  const duplicate = payment && findDuplicate({ ...payment, id: expenseId }, expenses);

  function closeForm(): void {
    allowLeaving();
    navigateBack();
  }

  const saveExpense = useAction(
    handleSubmit(async (fields) => {
      await onSave({ ...fields, isConfirmedDistinct: duplicate !== null }, receipts.files);
      closeForm();
    }),
  );

  return (
    <FormScreen
      title={title}
      headerActions={onDelete && <DeleteButton onDelete={() => onDelete().then(closeForm)} />}
      footer={
        <Button
          label={t(duplicate ? 'form.saveAnyway' : 'form.save')}
          state={receipts.isStoring ? 'busy' : saveExpense.state}
          onPress={saveExpense.runAction}
        />
      }
    >
      <AmountField
        amount={amount.value}
        currency={currency.value}
        suggestedCurrencies={suggestedCurrencies}
        issue={errors.amount && issue}
        autoFocus={firstField === 'amount'}
        inputRef={amountRef}
        onChangeAmount={amount.onChange}
        onChangeCurrency={currency.onChange}
      >
        {payment && <ConversionPreview payment={payment} />}
      </AmountField>
      {duplicate && (
        <Banner
          icon={Copy}
          tone="warning"
          title={t('status.duplicate')}
          message={t('form.duplicate', { name: duplicate.note ?? t(`categories.${duplicate.category}`) })}
        />
      )}
      <CategoryPicker selectedCategory={category.value} onSelect={category.onChange} />
      <FormTextField
        control={control}
        name="note"
        label={t('columns.note')}
        placeholder={t('form.notePlaceholder')}
        maxLength={MAX_EXPENSE_NOTE_LENGTH}
      />
      <DateTimeField
        mode="date"
        label={t('columns.date')}
        value={date.value}
        suggestedValue={date.value}
        error={getValidationMessage(errors.date?.message)}
        onChange={date.onChange}
      />
      <PhotoField
        photos={receipts}
        maxCount={MAX_RECEIPT_COUNT}
        viewerTitle={t('receipt')}
        addLabel={t('form.addReceipt')}
        isPickerInitiallyOpen={firstField === 'receipt'}
      />
    </FormScreen>
  );
}
