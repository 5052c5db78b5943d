import { createWording } from '../src/utils/wording';
import { accessFaults } from './support/accessFaults';
import { expect, test } from './support/test';
import { tours, walkTour } from './support/tour';

// The other tests find everything by its English name. `npm run screenshots` checks both.
for (const tour of tours(createWording('ar').t)) {
  test(`every screen of a ${tour.name} is accessible in Arabic`, async ({
    open,
  }) => {
    test.slow();
    await walkTour(
      tour,
      (path, as) => open(path, { as, lang: 'ar' }),
      async (name, phone) =>
        expect.soft(await accessFaults(phone), name).toEqual([]),
    );
  });
}
