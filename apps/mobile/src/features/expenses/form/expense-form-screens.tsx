import type { AttachmentFile } from '@business-travel/domain/attachments';
import { expensesTable, listBookingOffers, type Expense } from '@business-travel/domain/expenses';
import { getDecimalSeparator } from '@business-travel/domain/money';
import { normalizeTypedText } from '@business-travel/domain/text';
import { deriveStops, getCurrentCity, toSegmentDraft, type TripPlan } from '@business-travel/domain/trips';
import { findCountryCurrency } from '@business-travel/reference-data/countries';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { applyWrites, deleteRecord, prepareCreate, prepareUpdate } from '../../../database';
import { useFormatter } from '../../../i18n';
import { useAccountServices, useCurrentTime, useCurrentUser, useLocalQuery } from '../../../services';
import { RecordLoader } from '../../../ui';
import { prepareAttachmentWrites } from '../../attachments';
import { tripPlanQuery, useSegmentText } from '../../trips';
import { expenseDetailsQuery } from '../queries';
import { ExpenseForm, type SavedFields } from './expense-form';
import { toFormValues, type ExpenseFormValues } from './form-values';

interface AddExpenseOptions {
  /** The booking whose price fills in the form. */
  segmentId?: string;
  firstField: 'amount' | 'receipt';
}

function useTripCurrencies(plan: TripPlan | null): { localCurrency: string; suggestedCurrencies: string[] } {
  const { homeCurrency } = useCurrentUser().profile;
  const { now } = useCurrentTime();
  if (!plan) return { localCurrency: homeCurrency, suggestedCurrencies: [homeCurrency] };
  const stops = deriveStops(plan.trip, plan.segments);
  return {
    localCurrency: findCountryCurrency(getCurrentCity(plan.trip, stops, now).countryCode) ?? homeCurrency,
    suggestedCurrencies: [
      homeCurrency,
      ...stops.flatMap(({ city }) => findCountryCurrency(city.countryCode) ?? []),
    ],
  };
}

function AddExpenseForm({
  plan,
  segmentId,
  firstField,
}: AddExpenseOptions & { plan: TripPlan }): ReactElement {
  const { t } = useTranslation('expenses');
  const { database, adapters } = useAccountServices();
  const { languageTag } = useFormatter();
  const { formatTitle } = useSegmentText();
  const { today } = useCurrentTime();
  const { localCurrency, suggestedCurrencies } = useTripCurrencies(plan);
  const [expenseId] = useState(database.generateId);
  const offer = listBookingOffers(plan.segments, []).find(({ segment }) => segment.id === segmentId);

  function getInitialValues(): ExpenseFormValues {
    if (!offer) return { amount: '', currency: localCurrency, category: 'transport', date: today, note: '' };
    // A booking that is claimed before it starts has already been paid.
    const date = offer.date < today ? offer.date : today;
    const note = normalizeTypedText(formatTitle(toSegmentDraft(offer.segment)));
    return toFormValues({ ...offer, date, note }, getDecimalSeparator(languageTag));
  }

  async function createExpense(fields: SavedFields, receipts: AttachmentFile[]): Promise<void> {
    const origin = {
      tripId: plan.trip.id,
      segmentId: offer?.segment.id ?? null,
      createdAt: adapters.clock.now(),
    };
    await applyWrites(database, [
      prepareCreate(expensesTable, expenseId, { ...fields, ...origin }),
      ...(await prepareAttachmentWrites(database, expenseId, receipts)),
    ]);
  }

  return (
    <ExpenseForm
      title={t('addExpense')}
      tripId={plan.trip.id}
      expenseId={expenseId}
      initialValues={getInitialValues()}
      initialReceipts={[]}
      suggestedCurrencies={suggestedCurrencies}
      firstField={offer ? undefined : firstField}
      onSave={createExpense}
    />
  );
}

export function AddExpenseScreen({
  tripId,
  ...options
}: AddExpenseOptions & { tripId: string }): ReactElement {
  return (
    <RecordLoader query={useLocalQuery(tripPlanQuery, tripId)}>
      {(plan) => <AddExpenseForm {...options} plan={plan} />}
    </RecordLoader>
  );
}

interface EditExpenseFormProps {
  expense: Expense;
  receipts: AttachmentFile[];
  plan: TripPlan | null;
}

function EditExpenseForm({ expense, receipts, plan }: EditExpenseFormProps): ReactElement {
  const { t } = useTranslation('expenses');
  const { database } = useAccountServices();
  const { languageTag } = useFormatter();
  const { suggestedCurrencies } = useTripCurrencies(plan);

  async function updateExpense(fields: SavedFields, files: AttachmentFile[]): Promise<void> {
    await applyWrites(database, [
      prepareUpdate(expensesTable, expense.id, fields),
      ...(await prepareAttachmentWrites(database, expense.id, files)),
    ]);
  }

  return (
    <ExpenseForm
      title={t('editExpense')}
      tripId={expense.tripId}
      expenseId={expense.id}
      initialValues={toFormValues(expense, getDecimalSeparator(languageTag))}
      initialReceipts={receipts}
      suggestedCurrencies={suggestedCurrencies}
      onSave={updateExpense}
      onDelete={() => deleteRecord(database, expensesTable, expense.id)}
    />
  );
}

export function EditExpenseScreen({ expenseId }: { expenseId: string }): ReactElement {
  return (
    <RecordLoader query={useLocalQuery(expenseDetailsQuery, expenseId)}>
      {(details) => <EditExpenseForm {...details} />}
    </RecordLoader>
  );
}
