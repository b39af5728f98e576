import { hash, randomUUID } from 'node:crypto';
import { attachmentsTable, type Attachment } from '@business-travel/domain/attachments';
import { expensesTable, type ExpenseCategory } from '@business-travel/domain/expenses';
import { journalEntriesTable } from '@business-travel/domain/journal';
import { addDays } from '@business-travel/domain/time';
import type { ServerContext } from '@business-travel/server/src/context';
import { storeAttachmentContent } from '@business-travel/server/src/features/attachments';
import { storeMissingRates } from '@business-travel/server/src/features/expenses';
import { buildExpense, buildJournalEntry } from '../builders/expenses';
import type { DemoData } from './demo-data';
import { renderPicture, type PictureName } from './demo-pictures';
import { seedRecords } from './users';

type ExpenseRow = [
  dayOffset: number,
  category: ExpenseCategory,
  note: string,
  amountMinorUnits: number,
  currency: string,
  pictures: PictureName[],
];

const EXPENSE_ROWS: ExpenseRow[] = [
  [-2, 'transport', 'Taxi to Barajas', 3300, 'EUR', ['receipt']],
  [-2, 'air', 'Extra bag', 9000, 'EUR', []],
  [-1, 'transport', 'Airport transfer', 4800, 'USD', []],
  [-1, 'meals', 'Client dinner', 784_000, 'UYU', ['receipt']],
  [0, 'transport', 'Taxi to the office', 42_000, 'UYU', ['receipt']],
];

const JOURNAL_ROWS: [dayOffset: number, placeName: string, text: string, pictures: PictureName[]][] = [
  [-2, 'Madrid', 'Slides finished in the lounge. Thirteen hours to summer.', []],
  [
    -1,
    'Montevideo',
    'Walked the Rambla from the old town until the lights came on. Everyone carries a flask of mate.',
    ['sunset', 'morning', 'night'],
  ],
];

export async function seedExpenseData(context: ServerContext, demo: DemoData): Promise<void> {
  const { traveller, today } = demo;
  const { trip } = demo.plans.montevideo;

  async function attachPictures(recordId: string, names: PictureName[]): Promise<void> {
    for (const [sortIndex, name] of names.entries()) {
      const bytes = renderPicture(name);
      const attachment: Attachment = {
        id: randomUUID(),
        updatedAt: trip.updatedAt,
        recordId,
        sortIndex,
        mimeType: 'image/png',
        sizeBytes: bytes.length,
        sha256: hash('sha256', bytes),
      };
      await seedRecords(context, traveller, attachmentsTable, [attachment]);
      await storeAttachmentContent(context, traveller.userId, attachment.id, bytes);
    }
  }

  for (const [dayOffset, category, note, amountMinorUnits, currency, pictures] of EXPENSE_ROWS) {
    const date = addDays(today, dayOffset);
    const expense = buildExpense(trip, { date, category, note, amountMinorUnits, currency });
    await seedRecords(context, traveller, expensesTable, [expense]);
    await storeMissingRates(context, { userId: traveller.userId, date });
    await attachPictures(expense.id, pictures);
  }
  for (const [dayOffset, placeName, text, pictures] of JOURNAL_ROWS) {
    const entry = buildJournalEntry(trip, { date: addDays(today, dayOffset), placeName, text });
    await seedRecords(context, traveller, journalEntriesTable, [entry]);
    await attachPictures(entry.id, pictures);
  }
}
