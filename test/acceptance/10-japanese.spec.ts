import { readdirSync, readFileSync } from 'node:fs';
import { difference, flattenObject, intersection } from 'es-toolkit';
import { expect, test } from '../support/browser/fixtures';
import { inspectMainScreens } from '../support/browser/main-screens';

function listTexts(locale) {
  const directory = `apps/mobile/src/i18n/locales/${locale}`;
  return readdirSync(directory).flatMap((name) =>
    Object.values(flattenObject(JSON.parse(readFileSync(`${directory}/${name}`, 'utf8')))),
  );
}

function readShownTexts(page) {
  return page
    .locator('body *')
    .evaluateAll((elements) =>
      elements.flatMap((element) => [element.textContent, element.ariaLabel, element.placeholder]),
    );
}

test('the chosen language survives an offline restart', async ({ server, openPhone }) => {
  const phone = await openPhone(await server.createUser(), { path: '/settings' });
  await phone.getButton('Language').click();
  await phone.goOffline();
  await phone.getText('日本語').click();

  await phone.restartApp();

  await expect(phone.getText('出張はまだありません')).toBeVisible();
});

test('no main screen shows an English text in Japanese', async ({ server, openPhone }) => {
  test.slow();
  const englishTexts = difference(listTexts('en'), listTexts('ja'));

  const findings = await inspectMainScreens({ server, openPhone }, { locale: 'ja' }, async (page) =>
    intersection(await readShownTexts(page), englishTexts),
  );

  expect(findings).toEqual([]);
});
