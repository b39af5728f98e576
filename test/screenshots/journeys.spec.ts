import { seedDemoData } from '@business-travel/dev-server/src/seed';
import { addDays, getUtcDate } from '@business-travel/domain/time';
import { choosePictures, downloadSharedFile } from '../support/browser/files';
import { expect, getOutputPath, test } from '../support/browser/screenshot-fixtures';
import { createTestCompany } from '../support/companies';

// These runs use only what a user can tap and type, so a dead end between two screens fails them.
test.slow();

function buildItineraryText(startDate) {
  return `Booking reference: K4PZ7Q

Flight LH 901, ${startDate}
Departure: 09:30 London (LHR)
Arrival: 12:05 Frankfurt (FRA)

Flight LH 850, ${addDays(startDate, 2)}
Departure: 13:35 Frankfurt (FRA)
Arrival: 17:00 Helsinki (HEL)

Flight AY 1337, ${addDays(startDate, 5)}
Departure: 16:00 Helsinki (HEL)
Arrival: 17:10 London (LHR)`;
}

async function selectSearchResult(phone, query, resultName) {
  await phone.page.getByRole('searchbox').fill(query);
  await phone.page.getByRole('dialog').getByRole('button', { name: resultName }).first().click();
}

test('a new traveller, from sign-up to expense report', async ({ server, openPhone, captureScreen }) => {
  await seedDemoData(server.context, `${crypto.randomUUID()}.example.com`, 'en');
  const email = `${crypto.randomUUID()}@example.com`;
  const phone = await openPhone(null);

  await test.step('sign up', async () => {
    await phone.getButton('Create account').click();
    await phone.getField('Name').fill('Noor Haddad');
    await phone.getField('Work e-mail').fill(email);
    await phone.getField('Password').fill('correct horse');
    await phone.getButton('Send code').click();
    await expect.poll(() => server.adapters.mailer.listMails(email)).toHaveLength(1);
    await phone.getField('Code').fill(server.adapters.mailer.listMails(email)[0].text.match(/\d{8}/)[0]);
  });

  await test.step('complete onboarding', async () => {
    await phone.getText('Choose your language').waitFor();
    await phone.getButton('Continue').click();
    await phone.getButton('Home airport').click();
    await selectSearchResult(phone, 'heathrow', 'LHR');
    await phone.getButton('Continue').click();
    for (const title of ['Find your way', 'Know first', 'Snap your receipts']) {
      await phone.getText(title).waitFor();
      await phone.getButton('Continue').click();
    }
  });

  await test.step('import the flights', async () => {
    await phone.getButton('Forward a confirmation').click();
    await phone.page.getByRole('textbox').fill(buildItineraryText(addDays(getUtcDate(Date.now()), 2)));
    await phone.getButton('Find bookings').click();
    await captureScreen('journey-review', phone.getButton('Accept all 3'));
    await phone.getButton('Accept all 3').click();
    await captureScreen('journey-trip', phone.getText('No hotel in Helsinki'));
  });

  await test.step('check the visa rules', async () => {
    await phone.getButton('Check visa').click();
    await phone.getButton('Add a passport').click();
    await selectSearchResult(phone, 'spa', 'Spain');
    await captureScreen('journey-visas', phone.getText('Visa-free'));
    await phone.getButton('Back').click();
  });

  await test.step('add the missing hotel', async () => {
    await phone.getText('No hotel in Helsinki').click();
    await phone.getField('Hotel name').fill('Hotel Esplanadi');
    await phone.getField('Price').fill('540');
    await captureScreen('journey-hotel-form', phone.getText('Helsinki, Finland'));
    await phone.getButton(/^Save$/).click();
    await captureScreen('journey-timeline', phone.getText('Hotel Esplanadi'));
  });

  await test.step('claim the expenses', async () => {
    await phone.getTab('Expenses').click();
    await phone.getButton(/as an expense/).click();
    await phone.getButton('Save expense').click();
    await phone.getButton('Add expense').click();
    await phone.getField('Amount').fill('38,50');
    await phone.getButton('Add receipt').click();
    await choosePictures(phone.getButton('Choose from gallery'), 'receipt');
    await phone.getButton('Photo 1 of 1').waitFor();
    await phone.getButton('Save expense').click();
    await expect(phone.getText(/awaiting a rate/)).toHaveCount(0);
    await captureScreen('journey-expenses', phone.getText('Receipt attached'));
  });

  await test.step('export the report', async () => {
    await phone.getButton('Export expenses').click();
    const report = await downloadSharedFile(phone.getButton('CSV spreadsheet'));
    await report.saveAs(getOutputPath('journey-expenses', 'csv'));
    await phone.getButton('Back').click();
    await captureScreen('journey-trips', phone.getTab('Trips'));
  });
});

test('a manager, from alert to incident log', async ({ server, openPhone, captureScreen }) => {
  const company = await createTestCompany(server);
  const travellerPhone = await openPhone(await company.createTraveller({ displayName: 'Noor Haddad' }));
  const managerPhone = await openPhone(company.manager);

  await test.step('issue the alert', async () => {
    await managerPhone.getTab('Team').click();
    await managerPhone.getButton('New alert').first().click();
    await managerPhone.getField('What happened?').fill('Earthquake near Tokyo');
    await managerPhone.getField('What should travellers do?').fill('Stay where you are.');
    await managerPhone.getButton('Area').click();
    await managerPhone.getButton('Around a city').click();
    await selectSearchResult(managerPhone, 'tokyo', 'Tokyo');
    await managerPhone.getButton('Send alert').click();
    await captureScreen('journey-incident', managerPhone.getText('Noor Haddad'));
  });

  await test.step('ask for help', async () => {
    await travellerPhone.restartApp();
    await travellerPhone.getButton('I need help').click();
  });

  await test.step('acknowledge the request', async () => {
    await managerPhone.getButton(/Noor Haddad.*Needs help/).click();
    await managerPhone.getButton('Acknowledge').click();
    await managerPhone
      .getText(/Acknowledged/)
      .first()
      .waitFor();
    await travellerPhone.restartApp();
    await captureScreen('journey-help-seen', travellerPhone.getText(/Seen by your travel team/));
  });

  await test.step('close the incident', async () => {
    await managerPhone.getButton(/Noor Haddad/).click();
    await managerPhone.getField('Note for the log (optional)').fill('Moved to another hotel');
    await managerPhone.getButton('Resolve').click();
    await managerPhone.getButton('More actions').click();
    await captureScreen('journey-incident-menu', managerPhone.getButton('Close alert'));
    managerPhone.acceptNextDialog();
    await managerPhone.getButton('Close alert').click();
    await captureScreen('journey-incident-closed', managerPhone.getText(/^Ended/));
  });

  await test.step('export the log', async () => {
    await managerPhone.getButton('More actions').click();
    const log = await downloadSharedFile(managerPhone.getButton('Export log as CSV'));
    await log.saveAs(getOutputPath('journey-incident-log', 'csv'));
  });
});
