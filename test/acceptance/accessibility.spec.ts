import { expect, test } from '../support/browser/fixtures';
import { inspectMainScreens } from '../support/browser/main-screens';
import { listOverflowingText, listSeriousViolations } from '../support/browser/screen-checks';

test.slow();

for (const colorScheme of ['light', 'dark']) {
  test(`no main screen has a serious accessibility violation in ${colorScheme} mode`, async ({
    server,
    openPhone,
  }) => {
    expect(await inspectMainScreens({ server, openPhone }, { colorScheme }, listSeriousViolations)).toEqual(
      [],
    );
  });
}

test('no main screen overflows at 200% text size', async ({ server, openPhone }) => {
  const storage = { 'font-scale': '2' };

  expect(await inspectMainScreens({ server, openPhone }, { storage }, listOverflowingText)).toEqual([]);
});
