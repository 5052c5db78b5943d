import { LOGINS } from '../dev/logins';
import { LOCALES } from '../domain/locale';
import { createWording } from '../src/utils/wording';
import { accessFaults } from './support/accessFaults';
import { expect, test } from './support/test';
import { tours, walkTour } from './support/tour';

const FIRESTORE = `**/google.firestore.v1.Firestore/**`;

const shoot = async ({ page }, path) => {
  await page.evaluate(() =>
    Promise.allSettled([
      document.fonts.ready,
      ...[...document.images].map(image => image.decode()),
    ]),
  );
  await page.waitForTimeout(600);
  await page.screenshot({ path: `screenshots/${path}.png` });
  expect.soft(await accessFaults({ page }), path).toEqual([]);
};

for (const lang of LOCALES) {
  const { t } = createWording(lang);

  for (const viewport of [
    { width: 390, height: 844 },
    { width: 320, height: 640 },
  ]) {
    for (const tour of tours(t)) {
      test(`${tour.name}, ${lang}, ${viewport.width} px`, ({ open }) =>
        walkTour(
          tour,
          (path, as) => open(path, { as, lang, viewport }),
          (name, phone) => shoot(phone, `${lang}-${viewport.width}/${name}`),
        ));
    }
  }

  test(`loading, error and offline, ${lang}`, async ({ open }) => {
    const states = async ([name, path]) => {
      const phone = await open('/settings', { as: LOGINS.seller, lang });
      await expect.poll(phone.stored).toContain(LOGINS.seller.email);
      await phone.page.route(FIRESTORE, () => {});
      await phone.page.goto(path);
      await expect(phone.page.getByRole('progressbar').first()).toBeVisible();
      await shoot(phone, `${lang}-states/${name}-loading`);
      await phone
        .button(t('common.retry'))
        .first()
        .waitFor({ timeout: 60_000 });
      await shoot(phone, `${lang}-states/${name}-error`);
      await phone.goOffline();
      await shoot(phone, `${lang}-states/${name}-offline`);
    };
    await Promise.all(
      Object.entries({
        home: '/',
        results: '/search?category=number',
        listing: '/listing/advert-1',
        chats: '/chats',
        wallet: '/wallet',
        chat: '/chat/demo-car_buyer',
        'my-listings': '/my-listings',
      }).map(states),
    );
  });
}
