import { randomUUID } from 'node:crypto';
import { expect, test as base } from '@playwright/test';
import { marketOn } from '../../__tests__/support/market';
import { localServer } from '../../dev/stack/localServer';
import { openPhone } from './phone';

export { expect };

export const market = marketOn(localServer());

/** A word that only this test's listings hold. */
export const newTag = () =>
  `zz${randomUUID()
    .replace(/[^a-f]/g, '')
    .slice(0, 8)}${String.fromCharCode(103 + (Date.now() % 12))}q`;

export const test = base.extend({
  /** Opens the app on another phone. A crash, or a request off this machine, fails the test. */
  open: async ({ browser }, provide) => {
    const faults = [];
    const before = page => {
      page.on('pageerror', error => faults.push(error.stack));
      page.on(
        'console',
        message =>
          message.text().startsWith('Crash report') &&
          faults.push(message.text()),
      );
      page.on(
        'requestfailed',
        request =>
          request.failure().errorText.includes('NAME_NOT_RESOLVED') &&
          faults.push(request.url()),
      );
    };
    await provide((path, options) =>
      openPhone(browser, path, { before, ...options }),
    );
    await Promise.all(browser.contexts().map(context => context.close()));
    expect(faults).toEqual([]);
  },
});

export const enterCode = async (phone, target, confirm) => {
  await phone.tap('Send code');
  await expect(phone.field('6-digit code')).toBeVisible();
  await phone.fill({ '6-digit code': market.lastCode(target) });
  await phone.tap(confirm);
};

export const signIn = async (phone, target) => {
  await phone.fill({ 'Mobile number or e-mail': target });
  await enterCode(phone, target, 'Continue');
};

/** Scrolls a long list until one of its rows is drawn. */
export const scrollTo = async (phone, row) => {
  await expect(async () => {
    await phone.page.mouse.move(8, 400);
    await phone.page.mouse.wheel(0, (await row.count()) > 0 ? 0 : 600);
    await expect(row).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [50] });
  return row;
};

export const queueItem = (phone, text) =>
  scrollTo(phone, phone.byId('queue-item').filter({ hasText: text }));
