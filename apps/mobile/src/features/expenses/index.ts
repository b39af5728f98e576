import type { AppFeature } from '../../services';
import { SegmentExpenseOffer } from './list/booking-offers';
import { RejectedExpense } from './rejected-expense';

export { AddExpenseScreen, EditExpenseScreen } from './form/expense-form-screens';
export { ExpenseListScreen } from './list/expense-list-screen';

export const expensesFeature: AppFeature = {
  tripTab: 'expenses',
  slots: { rejectedRecord: RejectedExpense, segmentSection: SegmentExpenseOffer },
};
