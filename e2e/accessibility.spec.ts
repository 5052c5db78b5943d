import AxeBuilder from '@axe-core/playwright';
import { LOCALES } from '../domain/locale';
import { createWording } from '../src/utils/wording';
import { expect, test } from './support/test';
import { tours, walkTour } from './support/tour';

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

for (const lang of LOCALES) {
  for (const tour of tours(createWording(lang).t)) {
    test(`every screen of a ${tour.name} is accessible, in ${lang}`, async ({
      open,
    }) => {
      test.slow();
      const faults = [];
      await walkTour(
        tour,
        (path, as) => open(path, { as, lang }),
        async (name, { page }) =>
          faults.push(
            ...[
              ...(await seriousFaults(page)),
              ...(await smallTargets(page)),
            ].map(fault => `${name}, ${fault}`),
          ),
      );
      expect(faults).toEqual([]);
    });
  }
}
