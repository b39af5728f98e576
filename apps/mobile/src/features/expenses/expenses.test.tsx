import { readFileSync } from 'node:fs';
import { buildExchangeRate, buildExpense } from '@business-travel/dev-server/src/builders/expenses';
import { buildHotel, buildTrip } from '@business-travel/dev-server/src/builders/trips';
import { expensesTable } from '@business-travel/domain/expenses';
import { addGalleryPhoto, createMediaAdapters } from '@business-travel/test/app/media';
import { pressButton, renderApp, selectMenuItem, typeText } from '@business-travel/test/app/render-app';
import { screen } from '@testing-library/react-native';

const trip = buildTrip();

function renderExpenses(records = {}) {
  return renderApp(`/trips/${trip.id}/expenses`, {
    now: '2027-03-16T18:00Z',
    records: { trips: [trip], exchangeRates: [buildExchangeRate()], ...records },
    adapters: createMediaAdapters(),
  });
}

async function startExpense(amount, records = {}) {
  const app = await renderExpenses(records);
  await pressButton('Add expense');
  await typeText('Amount', amount);
  return app;
}

async function saveExpense(label = 'Save expense') {
  await pressButton(label);
  await screen.findByRole('button', { name: 'Export expenses' });
}

async function exportFile({ adapters }, format) {
  await pressButton('Export expenses');
  await selectMenuItem(format);
  return readFileSync(await adapters.sharing.waitForSharedPath(), 'utf8');
}

describe('ExpenseListScreen', () => {
  it('shows a dinar amount with three decimals', async () => {
    await renderExpenses({ expenses: [buildExpense(trip, { currency: 'JOD', amountMinorUnits: 7125 })] });

    expect(await screen.findByRole('button', { name: /JOD\s7\.125/ })).toBeOnTheScreen();
  });

  it('states how many lines await a rate', async () => {
    await renderExpenses({ expenses: [buildExpense(trip), buildExpense(trip, { currency: 'USD' })] });

    expect(await screen.findByText('Excludes 1 expense awaiting a rate')).toBeOnTheScreen();
  });

  it('keeps the rate of the expense date when a later rate differs', async () => {
    await renderExpenses({
      expenses: [buildExpense(trip, { currency: 'USD', amountMinorUnits: 20_000 })],
      exchangeRates: [
        buildExchangeRate({ currency: 'USD', rateToHome: '0.80' }),
        buildExchangeRate({ currency: 'USD', rateToHome: '0.78', date: '2027-03-17' }),
      ],
    });

    expect(await screen.findByRole('button', { name: /£160\.00/ })).toBeOnTheScreen();
  });

  it('turns a booking into an expense', async () => {
    const hotel = buildHotel(trip, { priceMinorUnits: 60_000, priceCurrency: 'EUR' });
    const { listRecords } = await renderExpenses({ segments: [hotel] });
    await pressButton(/Add €600\.00 as an expense/);

    await saveExpense();

    expect(await listRecords(expensesTable)).toMatchObject([
      { segmentId: hotel.id, amountMinorUnits: 60_000, category: 'lodging', note: 'Hotel am Mainufer' },
    ]);
  });
});

describe('ExpenseForm', () => {
  it("saves an amount in the local currency under today's date", async () => {
    const { listRecords } = await startExpense('18,40');

    await saveExpense();

    expect(await listRecords(expensesTable)).toMatchObject([
      { amountMinorUnits: 1840, currency: 'EUR', date: '2027-03-16' },
    ]);
  });

  it('names the cause of an invalid amount', async () => {
    await startExpense('18.405');

    await pressButton('Save expense');

    expect(await screen.findByText("That's too many decimals for EUR.")).toBeOnTheScreen();
  });

  it('points out a likely duplicate', async () => {
    await startExpense('25', { expenses: [buildExpense(trip)] });

    expect(await screen.findByText(/“Taxi” has the same amount and date/)).toBeOnTheScreen();
  });

  it('still saves the expense after a full disk refused its receipt', async () => {
    const { adapters, listRecords } = await startExpense('25');
    adapters.fileStore.getFreeBytes = async () => 0;
    await pressButton('Add receipt');
    await selectMenuItem(/Choose from gallery/);
    await screen.findByText(/out of storage/);

    await saveExpense();

    expect(await listRecords(expensesTable)).toHaveLength(1);
  });

  it('saves an edited amount', async () => {
    const { listRecords } = await renderExpenses({ expenses: [buildExpense(trip)] });
    await pressButton(/Taxi/);
    await typeText('Amount', '30');

    await saveExpense();

    expect(await listRecords(expensesTable)).toMatchObject([{ amountMinorUnits: 3000 }]);
  });

  it('deletes an expense after confirmation', async () => {
    await renderExpenses({ expenses: [buildExpense(trip)] });
    await pressButton(/Taxi/);

    await pressButton('Delete');

    expect(await screen.findByText('No expenses yet')).toBeOnTheScreen();
  });
});

describe('offline export', () => {
  it('shares a CSV file with a header row', async () => {
    const app = await renderExpenses({ expenses: [buildExpense(trip)] });

    expect(await exportFile(app, /CSV/)).toBe(
      '\ufeffNo.,Date,Category,Note,Amount,Currency,Rate,Rate date,Converted amount,Home currency,Receipts\r\n' +
        '1,2027-03-16,Transport,Taxi,25.00,EUR,0.85,2027-03-16,21.25,GBP,0',
    );
  });

  it('escapes markup in the notes of the report', async () => {
    const app = await renderExpenses({ expenses: [buildExpense(trip, { note: '<i>B&B</i>' })] });

    expect(await exportFile(app, /PDF/)).toContain('&lt;i&gt;B&amp;B&lt;/i&gt;');
  });

  it('embeds a receipt under the number of its line', async () => {
    const app = await startExpense('9', { expenses: [buildExpense(trip)] });
    await addGalleryPhoto('Add receipt');
    await saveExpense();
    await screen.findByRole('button', { name: /€9\.00/ });

    expect(await exportFile(app, /PDF/)).toMatch(/Receipt 2.*<img src="data:image\/jpeg/s);
  });
});
