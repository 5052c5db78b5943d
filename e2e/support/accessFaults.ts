import { source } from 'axe-core';

const seriousFaults = async page => {
  if (await page.evaluate(() => !window.axe)) {
    await page.evaluate(source);
  }
  const violations = await page.evaluate(
    async () =>
      (
        await window.axe.run('#phone', {
          iframes: false,
          resultTypes: ['violations'],
        })
      ).violations,
  );
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
};

const smallTargets = page =>
  page
    .locator(
      '#phone :is(input, textarea, [role][tabindex="0"]):not([aria-hidden="true"] *)',
    )
    .evaluateAll(targets =>
      targets
        .filter(
          ({ offsetWidth, offsetHeight }) =>
            Math.min(offsetWidth, offsetHeight) < 44,
        )
        .map(target => `under 44 px: ${target.outerHTML.slice(0, 200)}`),
    );

export const accessFaults = async ({ page }) => [
  ...(await seriousFaults(page)),
  ...(await smallTargets(page)),
];
