import { buildDemoPlans } from '@business-travel/dev-server/src/seed/trips';
import { MAP_PALETTES } from '@business-travel/domain/base-map';
import { getUtcDate } from '@business-travel/domain/time';
import { test as baseTest, expect } from '../support/browser/fixtures';
import { createTestCompany } from '../support/companies';

const BUILD_TIMEOUT_MS = 120_000;

const test = baseTest.extend({
  /** Has downloaded Montevideo and a document, and was then restarted in airplane mode. */
  async phone({ server, openPhone }, provide) {
    const company = await createTestCompany(server);
    const user = await company.createTraveller();
    await company.uploadDocument(user, { title: 'Insurance' });
    const { trip, segments } = buildDemoPlans(getUtcDate(Date.now())).montevideo;
    await server.seedTrip(user, trip, segments);
    const path = `/map?tripId=${trip.id}`;
    const phone = await openPhone(user, { path, storage: { 'permission:location': 'granted' } });
    await phone.getButton(/Download area/).click({ timeout: BUILD_TIMEOUT_MS });
    await phone.getText('Works offline').waitFor();
    await phone.goOffline();
    await phone.restartApp(path);
    await provide(phone);
  },
});

// One worker runs these tests, so the server builds the region once.
test.describe.configure({ mode: 'default', timeout: 2 * BUILD_TIMEOUT_MS });

async function countPixels(page, hexColor) {
  const screenshotUrl = `data:image/png;base64,${(await page.screenshot()).toString('base64')}`;
  return page.evaluate(
    async ([url, color]) => {
      const image = await createImageBitmap(await (await fetch(url)).blob());
      const canvas = new OffscreenCanvas(image.width, image.height).getContext('2d');
      canvas.drawImage(image, 0, 0);
      const pixels = new DataView(canvas.getImageData(0, 0, image.width, image.height).data.buffer);
      let count = 0;
      for (let offset = 0; offset < pixels.byteLength; offset += 4)
        count += Number(pixels.getUint32(offset) >>> 8 === color);
      return count;
    },
    [screenshotUrl, parseInt(hexColor.slice(1), 16)],
  );
}

test('airplane mode draws the parks of a downloaded area', async ({ phone }) => {
  await expect.poll(() => countPixels(phone.page, MAP_PALETTES.light.parks)).toBeGreaterThan(500);
});

test('airplane mode routes to the hotel under the offline banner', async ({ phone }) => {
  await phone.getButton(/Hotel Plaza Matriz/).click();

  await expect(phone.page.locator('body')).toContainText(
    /Offline · Last synced .*10\smin to your hotel.*Turn left onto Rincón/,
  );
});

test('airplane mode opens a PDF', async ({ phone }) => {
  await phone.restartApp('/documents');

  await phone.getButton('Insurance').click();

  await expect(phone.page.getByTitle('PDF')).toHaveAttribute('src', /^blob:/);
});
