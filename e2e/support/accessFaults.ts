import AxeBuilder from '@axe-core/playwright';

const seriousFaults = async page => {
  const { violations } = await new AxeBuilder({ page })
    .include('#phone')
    .setLegacyMode()
    .options({ iframes: false, resultTypes: ['violations'] })
    .analyze();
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
