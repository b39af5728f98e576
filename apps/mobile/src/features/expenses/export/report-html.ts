import type { ExpenseLine } from '@business-travel/domain/expenses';
import { isRightToLeft, type Locale } from '@business-travel/domain/locales';
import { getDecimalSeparator } from '@business-travel/domain/money';
import type { IsoDate } from '@business-travel/domain/time';
import type { Trip } from '@business-travel/domain/trips';
import { escape } from 'es-toolkit';
import type { TFunction } from 'i18next';
import type { Formatter } from '../../../i18n';
import { getIntlFormats } from '../../../i18n/intl-formats';
import type { TripExpenses } from '../queries';
import { REPORT_STYLES } from './report-styles';

export interface Report extends TripExpenses {
  trip: Trip;
  travellerName: string;
  locale: Locale;
  formatter: Formatter;
  t: TFunction<'expenses'>;
}

/** Escapes `text`, and isolates its direction from that of the document. */
function renderText(text: string): string {
  return `<bdi>${escape(text)}</bdi>`;
}

/** Unlike the screens, a report always shows the year. */
function renderDate({ locale }: Report, date: IsoDate): string {
  return renderText(getIntlFormats(locale).dayMonthYear.format(Date.parse(date)));
}

function renderMoney(report: Report, minorUnits: number, currency: string = report.homeCurrency): string {
  return renderText(report.formatter.formatMoney(minorUnits, currency));
}

function renderSubtotal(label: string, amountHtml: string): string {
  return `<p class="subtotal"><span class="secondary">${renderText(label)}</span>${amountHtml}</p>`;
}

function renderSummary(report: Report): string {
  const { t, totals, homeCurrency } = report;
  const categories = totals.byCategory.map(({ category, homeMinorUnits }) =>
    renderSubtotal(t(`categories.${category}`), renderMoney(report, homeMinorUnits)),
  );
  const currencies = totals.byCurrency.map(({ currency, minorUnits }) =>
    renderSubtotal(t('report.paidIn', { currency }), renderMoney(report, minorUnits, currency)),
  );
  return `<section class="summary">
    <div>
      <p class="secondary">${t('totalIn', { currency: homeCurrency })}</p>
      <p class="total">${renderMoney(report, totals.homeMinorUnits)}</p>
      <p class="warning">${totals.unconvertedCount > 0 ? t('awaitingRate', { count: totals.unconvertedCount }) : ''}</p>
    </div>
    <div>${categories.join('')}</div>
    <div>${currencies.join('')}</div>
  </section>`;
}

/** A receipt has the number of its line: "3", or "3.1" and "3.2" for two photos. */
function listNumberedReceipts(
  report: Report,
  { expense }: ExpenseLine,
  lineIndex: number,
): { id: string; number: string }[] {
  const receipts = report.receiptsByExpenseId[expense.id] ?? [];
  return receipts.map(({ id }, index) => ({
    id,
    number: receipts.length === 1 ? `${lineIndex + 1}` : `${lineIndex + 1}.${index + 1}`,
  }));
}

function renderRate(report: Report, { rate, homeMinorUnits }: ExpenseLine): string {
  if (homeMinorUnits === null)
    return `<p class="warning">${report.t(rate ? 'rate.unavailable' : 'rate.pending')}</p>`;
  if (!rate?.rateToHome || rate.rateDate === null) return '';
  const value = rate.rateToHome.replace('.', getDecimalSeparator(report.formatter.languageTag));
  return `${renderText(value)}<p class="secondary">${renderDate(report, rate.rateDate)}</p>`;
}

function renderRow(report: Report, line: ExpenseLine, lineIndex: number): string {
  const { expense, homeMinorUnits } = line;
  const receiptNumbers = listNumberedReceipts(report, line, lineIndex).map(({ number }) => number);
  return `<tr>
    <td class="secondary">${lineIndex + 1}</td>
    <td>${renderDate(report, expense.date)}</td>
    <td class="note">
      <b>${renderText(expense.note ?? '')}</b><p class="secondary">${report.t(`categories.${expense.category}`)}</p>
    </td>
    <td>${receiptNumbers.join('<br>') || '—'}</td>
    <td class="numeric">${renderMoney(report, expense.amountMinorUnits, expense.currency)}</td>
    <td class="numeric">${renderRate(report, line)}</td>
    <td class="numeric"><b>${homeMinorUnits === null ? '—' : renderMoney(report, homeMinorUnits)}</b></td>
  </tr>`;
}

function renderTable(report: Report): string {
  const { t, lines, totals, homeCurrency } = report;
  return `<table>
    <thead><tr>
      <th>${t('columns.number')}</th><th>${t('columns.date')}</th><th>${t('columns.note')}</th>
      <th>${t('receipt')}</th><th class="numeric">${t('columns.amount')}</th>
      <th class="numeric">${t('columns.rate')}</th><th class="numeric">${homeCurrency}</th>
    </tr></thead>
    ${lines.map((line, index) => renderRow(report, line, index)).join('')}
    <tr class="sum">
      <td colspan="6">${t('totalIn', { currency: homeCurrency })}</td>
      <td class="numeric">${renderMoney(report, totals.homeMinorUnits)}</td>
    </tr>
  </table>`;
}

function renderReceipts(report: Report, dataUris: Map<string, string>): string {
  const { t, lines } = report;
  const figures = lines.flatMap((line, lineIndex) =>
    listNumberedReceipts(report, line, lineIndex).map(({ id, number }) => {
      const { date, amountMinorUnits, currency } = line.expense;
      const dataUri = dataUris.get(id);
      return `<figure>
        <figcaption>
          <b>${t('report.receiptNumber', { number })}</b>
          <span class="secondary">· ${renderDate(report, date)} · ${renderMoney(report, amountMinorUnits, currency)}</span>
        </figcaption>
        ${dataUri ? `<img src="${dataUri}">` : `<p class="warning">${t('report.receiptMissing')}</p>`}
      </figure>`;
    }),
  );
  if (figures.length === 0) return '';
  return `<section class="receipts"><h2>${t('columns.receipts')}</h2>${figures.join('')}</section>`;
}

/** A document without external resources. `receiptDataUris` is keyed by attachment id. */
export function buildReportHtml(report: Report, receiptDataUris: Map<string, string>): string {
  const { t, trip, locale, travellerName } = report;
  const details = [
    renderText(travellerName),
    `${renderDate(report, trip.startDate)} – ${renderDate(report, trip.endDate)}`,
    ...(trip.purpose === null ? [] : [renderText(trip.purpose)]),
  ];
  return `<!doctype html>
    <html lang="${locale}" dir="${isRightToLeft(locale) ? 'rtl' : 'ltr'}">
      <head><meta charset="utf-8"><title>${escape(trip.title)}</title><style>${REPORT_STYLES}</style></head>
      <body>
        <p class="overline">${t('report.title')}</p>
        <h1>${renderText(trip.title)}</h1>
        <p class="secondary">${details.join(' · ')}</p>
        ${renderSummary(report)}${renderTable(report)}${renderReceipts(report, receiptDataUris)}
      </body>
    </html>`;
}
