import { buildExpenseCsv } from '@business-travel/domain/expenses';
import { getMinorUnitDigits } from '@business-travel/reference-data/currencies';
import { UserFacingError } from '../../../expected-errors';
import { shareBytes } from '../../../files';
import type { AccountServices } from '../../../services';
import { getAttachmentUri } from '../../attachments';
import { buildReportHtml, type Report } from './report-html';

const RECEIPT_SIDE_PX = 1400;
/** The report's HTML holds every receipt in memory. */
const MAX_REPORT_RECEIPT_COUNT = 200;

function getFileTitle({ t, trip }: Report): string {
  return `${t('report.title')} ${trip.title}`;
}

export async function shareCsv(account: AccountServices, report: Report): Promise<void> {
  const { t, lines, homeCurrency, formatter, receiptsByExpenseId } = report;
  const csv = buildExpenseCsv(lines, {
    languageTag: formatter.languageTag,
    homeCurrency,
    columnLabels: t('columns', { returnObjects: true }),
    categoryLabels: t('categories', { returnObjects: true }),
    getMinorUnitDigits,
    countReceipts: (expenseId) => receiptsByExpenseId[expenseId]?.length ?? 0,
  });
  await shareBytes(account, new TextEncoder().encode(csv), {
    title: getFileTitle(report),
    extension: 'csv',
    mimeType: 'text/csv',
  });
}

/** Data URIs by attachment id, for the receipts that are on this device. It decodes one photo at a time. */
async function encodeReceipts(
  account: AccountServices,
  { t, receiptsByExpenseId }: Report,
): Promise<Map<string, string>> {
  const receipts = Object.values(receiptsByExpenseId).flat();
  if (receipts.length > MAX_REPORT_RECEIPT_COUNT)
    throw new UserFacingError(t('export.tooManyReceipts', { limit: MAX_REPORT_RECEIPT_COUNT }));
  const dataUris = new Map<string, string>();
  for (const receipt of receipts) {
    const uri = await getAttachmentUri(account, receipt);
    if (uri !== null)
      dataUris.set(receipt.id, await account.adapters.mediaPicker.encodePhoto(uri, RECEIPT_SIDE_PX));
  }
  return dataUris;
}

export async function sharePdf(account: AccountServices, report: Report): Promise<void> {
  const html = buildReportHtml(report, await encodeReceipts(account, report));
  await shareBytes(account, await account.adapters.pdfPrinter.printHtml(html), {
    title: getFileTitle(report),
    extension: 'pdf',
    mimeType: 'application/pdf',
  });
}
