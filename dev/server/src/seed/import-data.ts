import { parsedImportsTable } from '@business-travel/domain/imports';
import { addDays, MINUTE_MS } from '@business-travel/domain/time';
import type { ServerContext } from '@business-travel/server/src/context';
import parseBytes from '@business-travel/server/src/features/imports/parser-worker';
import { buildConfirmationText, buildParsedImport } from '../builders/imports';
import type { DemoData } from './demo-data';
import { seedRecords } from './users';

/** Gives the traveller a forwarded mail with three bookings to review. */
export async function seedImportData(context: ServerContext, { traveller, today }: DemoData): Promise<void> {
  const bytes = Buffer.from(buildConfirmationText(addDays(today, 35)));
  const parsedImport = buildParsedImport([], {
    ...(await parseBytes({ bytes, receivedOn: today })),
    source: 'mail',
    title: 'Fwd: Your trip to Munich',
    rawFrom: traveller.email,
    receivedAt: context.adapters.clock.now() - 6 * MINUTE_MS,
  });
  await seedRecords(context, traveller, parsedImportsTable, [parsedImport]);
}
