import { expect, test } from '../support/browser/fixtures';
import { createTestCompany, PDF_BYTES } from '../support/companies';

async function readOpenDocument(phone) {
  const url = await phone.page.getByTitle('PDF').getAttribute('src');
  return phone.page.evaluate(async (fileUrl) => (await fetch(fileUrl)).text(), url);
}

test('three PDFs that were never opened all open after an offline restart', async ({ server, openPhone }) => {
  const company = await createTestCompany(server);
  const traveller = await company.createTraveller();
  const titles = ['Itinerary', 'Insurance', 'Policy'];
  for (const title of titles) await company.uploadDocument(traveller, { title, body: `%PDF-1.7 ${title}` });
  const phone = await openPhone(traveller, { path: '/documents' });
  await phone.getText(/3 of 3/).waitFor();
  await phone.goOffline();

  await phone.restartApp('/documents');

  for (const title of titles) {
    await phone.getButton(title).click();
    expect(await readOpenDocument(phone)).toBe(`%PDF-1.7 ${title}`);
    await phone.getButton('Back').click();
  }
});

test("a manager's upload reaches the traveller's phone", async ({ server, openPhone }) => {
  const company = await createTestCompany(server);
  const traveller = await company.createTraveller();
  const phone = await openPhone(company.manager, { path: '/upload-document' });
  const [chooser] = await Promise.all([
    phone.page.waitForEvent('filechooser'),
    phone.getButton('PDF, up to 25 MB').click(),
  ]);
  await chooser.setFiles({
    name: 'Visa & entry #2.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from(PDF_BYTES),
  });
  await phone.getButton(/^Traveller/).click();
  await phone.getButton('Alex Morgan').click();

  await phone.getButton('Send to traveller').click();

  await phone.getText('Document sent').waitFor();
  const travellerPhone = await openPhone(traveller, { path: '/documents' });
  await expect(travellerPhone.getButton('Visa & entry #2 Available offline')).toBeVisible();
});
