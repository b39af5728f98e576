import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { seedDemoData } from '@business-travel/dev-server/src/seed';
import { escapeRegExp } from 'es-toolkit';
import { expect, test as phoneTest } from './fixtures';
import { listOverflowingText, listSeriousViolations, listSmallTargets } from './screen-checks';

export { expect };

/** Lets transitions end and lists measure their rows. */
const SETTLE_TIME_MS = 450;

export function getOutputPath(name, extension) {
  return path.join(process.env.SCREENSHOT_DIRECTORY, `${name}.${phoneTest.info().project.name}.${extension}`);
}

export const test = phoneTest.extend({
  appLocale: ['en', { option: true }],
  fontScale: [1, { option: true }],

  demo: ({ server, appLocale }, provide) =>
    seedDemoData(server.context, `${randomBytes(3).toString('hex')}.example.com`, appLocale).then(provide),

  /** Returns a pattern for the translation of `namespace:key`, in which placeholders match any text. */
  async t({ appLocale }, provide) {
    await provide((qualifiedKey) => {
      const [namespace, key] = qualifiedKey.split(':');
      const translations = JSON.parse(
        readFileSync(`apps/mobile/src/i18n/locales/${appLocale}/${namespace}.json`, 'utf8'),
      );
      const text = key.split('.').reduce((node, name) => node[name], translations);
      return new RegExp(
        text
          .split(/\{\{.*?\}\}/)
          .map(escapeRegExp)
          .join('.*')
          .replace(/\s+/g, '\\s+'),
      );
    });
  },

  async openPhone({ openPhone, viewport, fontScale }, provide) {
    await provide(async (user, options = {}) => {
      const storage = { 'font-scale': String(fontScale), ...options.storage };
      const phone = await openPhone(user, { ...options, storage, path: 'about:blank' });
      const devTools = await phone.page.context().newCDPSession(phone.page);
      await devTools.send('Emulation.setSafeAreaInsetsOverride', {
        insets: viewport.width > 320 ? { top: 47, bottom: 34 } : { top: 20 },
      });
      await options.beforeLoad?.(phone);
      await phone.page.goto(options.path ?? '/');
      return phone;
    });
  },

  /** Saves `<name>.<variant>.png` once `readyLocator` is visible, and checks the screen's accessibility. */
  async captureScreen({}, provide, { project }) {
    await provide(async (name, readyLocator) => {
      const page = readyLocator.page();
      await expect(readyLocator.first()).toBeVisible();
      await page.waitForTimeout(SETTLE_TIME_MS);
      await page.screenshot({ path: getOutputPath(name, 'png') });

      const checks = [
        listSmallTargets,
        listOverflowingText,
        ...(['light', 'dark'].includes(project.name) ? [listSeriousViolations] : []),
      ];
      const findings = await Promise.all(checks.map((listFindings) => listFindings(page)));
      expect.soft(findings.flat(), name).toEqual([]);
    });
  },
});
