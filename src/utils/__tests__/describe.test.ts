import {
  bodyFrom,
  car,
  flat,
  mobile,
  plate,
} from '../../../domain/__tests__/samples';
import { plainText } from '../../../domain/input/text';
import { NOTICE_TYPES } from '../../../domain/notifications/notification';
import { directionOf, keepNumbersInOrder } from '../bidi';
import { headline } from '../describeListing';
import { notificationText } from '../describeNotification';
import { tallyText } from '../describeSearch';
import { createWording } from '../wording';

const [en, ar] = ['en', 'ar'].map(createWording);

describe('a headline', () => {
  test.each([
    ['2020 Nissan Patrol', 'نيسان باترول 2020', car()],
    [
      '2020 car',
      'سيارة 2020',
      car({ attrs: { make: 'other', model: 'other' } }),
    ],
    [
      '2-bed apartment for rent in Dubai Marina',
      'شقة غرفتين للإيجار في دبي مارينا',
      flat(),
    ],
    [
      'Studio for sale in Dubai',
      'استوديو للبيع في دبي',
      flat({ attrs: { bedrooms: 0, purpose: 'sale', area: 'other' } }),
    ],
    ['Abu Dhabi plate 50 12345', 'لوحة أبوظبي 50 12345', plate()],
    ['Mobile 050 123 4567', 'رقم هاتف 050 123 4567', mobile('0501234567')],
  ])('reads "%s" in either language', (english, arabic, input) =>
    expect(
      [en, ar].map(wording => plainText(headline(wording, bodyFrom(input)))),
    ).toEqual([english, arabic]),
  );

  test('keeps a plate’s code before its number in Arabic', () =>
    expect(headline(ar, bodyFrom(plate()))).toContain(
      '\u206650\u00A012345\u2069',
    ));
});

describe('mixed text', () => {
  test.each(['+971 50 123 4567', '50 12345', '٠٥٠ ١٢٣ ٤٥٦٧', '+971501234567'])(
    '%s keeps its order inside Arabic',
    number =>
      expect(keepNumbersInOrder(`الرقم ${number} للبيع`)).toBe(
        `الرقم \u2066${number}\u2069 للبيع`,
      ),
  );

  test.each(['Call 050 123 4567', 'موديل 2020'])('"%s" needs no marks', text =>
    expect(keepNumbersInOrder(text)).toBe(text),
  );

  test.each([
    ['2020 باترول GCC', 'rtl'],
    ['Patrol نظيف', 'ltr'],
    ['٥٥٬٠٠٠', 'ltr'],
  ])('"%s" reads %s', (text, direction) =>
    expect(directionOf(text)).toBe(direction),
  );
});

test('an unfinished count says so', () => {
  const tally = { value: 20, atLeast: true };
  expect(tallyText(en, 'car', tally)).toBe('20+ cars');
  expect(tallyText(en, 'car', { value: 1, atLeast: false })).toBe('1 car');
});

test.each([en, ar])('every notification is filled in, in $locale', wording => {
  for (const code of Object.keys(NOTICE_TYPES)) {
    const { title, body } = notificationText(wording, {
      code,
      count: 2,
      params: {},
    });
    expect(title + body).not.toMatch(/{{|inbox\.|undefined/);
  }
});

test('a user’s words are never read as a template', () => {
  const preview = '{{title}} $t(common.appName) $&';
  const { body } = notificationText(en, {
    code: 'message',
    count: 1,
    params: { preview, title: 'Patrol' },
  });
  expect(plainText(body)).toBe(`${preview}\nPatrol`);
});
