import axe from 'axe-core';
import { expect, test } from '../support/browser/fixtures';
import { inspectMainScreens } from '../support/browser/main-screens';

async function listSeriousViolations(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate('axe.run({ resultTypes: ["violations"] })');
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(
        ({ html, failureSummary }) => `${id} ${failureSummary} ${html.replace(/ (class|style)=".*?"/g, '')}`,
      ),
    );
}

for (const colorScheme of ['light', 'dark']) {
  test(`no main screen has a serious accessibility violation in ${colorScheme} mode`, async ({
    server,
    openPhone,
  }) => {
    test.slow();

    expect(await inspectMainScreens({ server, openPhone }, { colorScheme }, listSeriousViolations)).toEqual(
      [],
    );
  });
}
