import { JOBS } from '@business-travel/server/src/features';
import { startJobRunner } from '@business-travel/server/src/jobs';
import { test as baseTest, expect } from '@playwright/test';
import { startTestServer } from '../start-test-server';
import { startPreviewServer } from './preview-server';

export { expect };

/** LokiJS copies its memory to IndexedDB on a timer and reports no completion. */
const AUTOSAVE_WAIT_MS = 600;
/** The map reports no event to the page when it has drawn its tiles. */
const MAP_RENDER_WAIT_MS = 2000;

/** Chromium also logs each failed request, and LokiJS a wait for its own connection while it creates a database. */
function isAppError(message) {
  return (
    message.type() === 'error' && !/^(Failed to load resource|Deleting database failed)/.test(message.text())
  );
}

function createPhone(page, server) {
  const apiPattern = `${server.url}/**`;
  return {
    page,
    /** Makes the API unreachable. The preview's own files stay available, like an installed app's. */
    async goOffline() {
      await page.context().route(apiPattern, (route) => route.abort('internetdisconnected'));
      await page.evaluate(() => dispatchEvent(new Event('offline')));
    },
    async goOnline() {
      await page.context().unroute(apiPattern);
      await page.evaluate(() => dispatchEvent(new Event('online')));
    },
    async restartApp(path = '/') {
      await page.waitForTimeout(AUTOSAVE_WAIT_MS);
      await page.goto(path);
    },
    /** Screens under the current one stay in the page, so locators select visible elements. */
    getText: (text) => page.getByText(text, { exact: typeof text === 'string' }).filter({ visible: true }),
    getButton: (name) => page.getByRole('button', { name }).filter({ visible: true }),
    getTab: (name) => page.getByRole('tab', { name }).filter({ visible: true }),
    getField: (label) =>
      page.getByLabel(label, { exact: typeof label === 'string' }).filter({ visible: true }),
    async pickDateOrTime(fieldButton, value) {
      await fieldButton.click();
      const sheet = page.getByRole('dialog');
      await sheet.locator('input').fill(value);
      await sheet.getByRole('button').last().click();
    },
    waitForMap: () => page.waitForTimeout(MAP_RENDER_WAIT_MS),
    acceptNextDialog: () => page.once('dialog', (dialog) => dialog.accept()),
  };
}

export const test = baseTest.extend({
  /** Matches the errors that the test causes. Any other error in the page fails the test. */
  expectedErrorPattern: [null, { option: true }],

  server: [
    async ({}, provide) => {
      const server = await startTestServer();
      const jobRunner = await startJobRunner(server.context, JOBS);
      await provide(server);
      await jobRunner.stop();
      await server.stop();
    },
    { scope: 'worker' },
  ],

  preview: [
    async ({}, provide) => {
      const preview = await startPreviewServer();
      await provide(preview);
      preview.stop();
    },
    { scope: 'worker' },
  ],

  /** Opens the app in a new browser profile, signed in as `user` if given. `storage` presets `localStorage`. */
  async openPhone({ browser, server, preview, expectedErrorPattern }, provide) {
    const contexts = [];
    const pageErrors = [];
    await provide(async (user, { path = '/', storage = {}, time = undefined, ...contextOptions } = {}) => {
      const session = user ? { token: user.token, userId: user.userId, email: user.email } : null;
      const entries = Object.entries({
        'api-base-url': server.url,
        session: JSON.stringify(session),
        ...storage,
      });
      const origins = [
        { origin: preview.url, localStorage: entries.map(([name, value]) => ({ name, value })) },
      ];
      const context = await browser.newContext({
        baseURL: preview.url,
        storageState: { cookies: [], origins },
        ...contextOptions,
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(error.stack));
      page.on('console', (message) => isAppError(message) && pageErrors.push(message.text()));
      if (time !== undefined) await page.clock.setSystemTime(time);
      await page.goto(path);
      return createPhone(page, server);
    });
    await Promise.all(contexts.map((context) => context.close()));
    server.adapters.clock.followSystemTime();
    expect(pageErrors.filter((error) => !expectedErrorPattern?.test(error))).toEqual([]);
  },
});
