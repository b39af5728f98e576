import { readFile } from 'node:fs/promises';
import { buildTrip } from '@business-travel/dev-server/src/builders/trips';
import { choosePictures, downloadSharedFile } from '../support/browser/files';
import { expect, test } from '../support/browser/fixtures';

async function openEditorWithoutCamera(server, openPhone) {
  const user = await server.createUser();
  const trip = buildTrip();
  await server.seedTrip(user, trip);
  const phone = await openPhone(user, {
    path: `/postcard?tripId=${trip.id}`,
    storage: { 'permission:camera': 'blocked' },
  });
  await phone.getText(/Camera access is off/).waitFor();
  return phone;
}

test('the postcard editor offers only the gallery when the camera is denied', async ({
  server,
  openPhone,
}) => {
  const phone = await openEditorWithoutCamera(server, openPhone);

  await expect(phone.getButton(/gallery|photo/)).toHaveText(['Choose from gallery']);
});

test('a postcard from the gallery is shared as an image 1,800 pixels wide', async ({ server, openPhone }) => {
  const phone = await openEditorWithoutCamera(server, openPhone);
  await choosePictures(phone.getButton('Choose from gallery'), 'sunset');

  const download = await downloadSharedFile(phone.getButton('Share'));

  const base64 = await readFile(await download.path(), 'base64');
  const imagePage = await phone.page.context().newPage();
  await imagePage.setContent(`<img src="data:image/jpeg;base64,${base64}">`);
  await expect(imagePage.locator('img')).toHaveJSProperty('naturalWidth', 1800);
});
