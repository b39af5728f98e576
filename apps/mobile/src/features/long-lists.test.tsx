import { buildExpense, buildJournalEntry } from '@business-travel/dev-server/src/builders/expenses';
import { buildTrip } from '@business-travel/dev-server/src/builders/trips';
import { expensesTable } from '@business-travel/domain/expenses';
import { journalEntriesTable } from '@business-travel/domain/journal';
import { tripsTable } from '@business-travel/domain/trips';
import { renderApp } from '@business-travel/test/app/render-app';
import { act, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { updateRecord } from '../database';

const ROW_TITLE = /^Row /;

async function renderTrips(rowCount) {
  const trips = range(rowCount).map((index) => buildTrip({ title: `Row ${index}` }));
  const { accountServices } = await renderApp('/', { now: '2027-06-01T12:00Z', records: { trips } });
  return (title) => updateRecord(accountServices.database, tripsTable, trips[1].id, { title });
}

async function renderExpenses(rowCount) {
  const trip = buildTrip();
  const expenses = range(rowCount).map((index) =>
    buildExpense(trip, { note: `Row ${index}`, amountMinorUnits: 100 + index }),
  );
  const { accountServices } = await renderApp(`/trips/${trip.id}/expenses`, {
    records: { trips: [trip], expenses },
  });
  return (note) => updateRecord(accountServices.database, expensesTable, expenses[1].id, { note });
}

async function renderJournal(rowCount) {
  const trip = buildTrip();
  const journalEntries = range(rowCount).map((index) => buildJournalEntry(trip, { text: `Row ${index}` }));
  const { accountServices } = await renderApp(`/trips/${trip.id}/journal`, {
    records: { trips: [trip], journalEntries },
  });
  return (text) =>
    updateRecord(accountServices.database, journalEntriesTable, journalEntries[1].id, { text });
}

describe.each([
  ['journal', renderJournal],
  ['trip list', renderTrips],
  ['expense list', renderExpenses],
])('the %s', (_name, renderRows) => {
  it('renders only the edited row again', async () => {
    const renameRow = await renderRows(4);
    // Each render of a row gives its elements new props objects.
    const previousProps = (await screen.findAllByText(ROW_TITLE)).map(({ props }) => props);

    await act(() => renameRow('Row edited'));

    await screen.findByText('Row edited');
    const renderedTitles = screen
      .getAllByText(ROW_TITLE)
      .filter(({ props }) => !previousProps.includes(props));
    expect(renderedTitles.map(({ props }) => props.children)).toEqual(['Row edited']);
  });

  it('mounts only the rows near the viewport', async () => {
    await renderRows(200);

    expect((await screen.findAllByText(ROW_TITLE)).length).toBeLessThan(60);
  });
});
