import axe from 'axe-core';

const MIN_TARGET_SIZE = 44;

export async function listSeriousViolations(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate('axe.run({ resultTypes: ["violations"], iframes: false })');
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(
        ({ html, failureSummary }) =>
          `${id} ${failureSummary.replaceAll('\n', '')} ${html.replace(/ (class|style)=".*?"/g, '')}`,
      ),
    );
}

export function listSmallTargets(page) {
  return page.locator('[role=button], [role=tab], [role=radio], [role=checkbox]').evaluateAll(
    (targets, minSize) =>
      targets
        .filter((target) => target.checkVisibility() && !target.closest('.maplibregl-map'))
        .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
        .map(
          (target) =>
            `${target.offsetWidth}×${target.offsetHeight} target: ${target.ariaLabel ?? target.textContent}`,
        ),
    MIN_TARGET_SIZE,
  );
}

/** Text that reaches past a side of the screen, outside maps, camera labels and rows that scroll sideways. */
export function listOverflowingText(page) {
  return page.locator('[dir=auto]').evaluateAll((texts) => {
    const isInScrollingRow = (element) =>
      element !== null &&
      (getComputedStyle(element).overflowX === 'auto' || isInScrollingRow(element.parentElement));
    return texts
      .filter(
        (text) =>
          text.checkVisibility() && !text.closest('[aria-hidden=true], .maplibregl-map, [style*=translateX]'),
      )
      .filter((text) => {
        const { left, right } = text.getBoundingClientRect();
        return (left < -1 || right > innerWidth + 1) && !isInScrollingRow(text);
      })
      .map(({ textContent }) => `overflowing text: ${textContent}`);
  });
}
