import { readFileSync } from 'node:fs';
import { COMMON_ERRORS } from '../../../../domain/calls/errors';
import { FIELDS } from '../../../../domain/listing/fields';
import { REASONS_FOR } from '../../../../domain/moderation/verdict';
import { NOTICE_TYPES } from '../../../../domain/notifications/notification';
import { TRANSLATIONS } from '..';

const PLURAL_FORM = /_(zero|one|two|few|many|other)$/;

const flattened = (node, path = []) =>
  typeof node === 'string'
    ? [[path.join('.'), node]]
    : Object.entries(node).flatMap(([key, child]) =>
        flattened(child, [...path, key]),
      );

/** Each key's texts: one, or one for each plural form. */
const textsIn = locale => {
  const texts = {};
  for (const [key, text] of flattened(TRANSLATIONS[locale])) {
    (texts[key.replace(PLURAL_FORM, '')] ??= []).push(text);
  }
  return texts;
};

const [EN, AR] = ['en', 'ar'].map(textsIn);

const mapped = (texts, change) =>
  Object.fromEntries(
    Object.entries(texts).map(([key, forms]) => [key, change(forms)]),
  );

test('both languages have the same keys, with the same placeholders', () => {
  const placeholders = forms => new Set(forms.join().match(/{{.*?}}/g));
  expect(mapped(AR, placeholders)).toEqual(mapped(EN, placeholders));
});

test('whatever is counted has six forms in Arabic', () =>
  expect(mapped(AR, forms => forms.length)).toEqual(
    mapped(EN, forms => (forms.length > 1 ? 6 : 1)),
  ));

test('no English word is left in the Arabic', () => {
  const english = Object.values(AR)
    .flat()
    .filter(text => /[a-z]{3}/.test(text.replace(/{{.*?}}/g, '')));
  expect(english).toEqual(['English (EN)']);
});

/** These codes exist only as a union type, so they are read from its source. */
const codesIn = module =>
  readFileSync(require.resolve(`../../../../domain/${module}`), 'utf8').match(
    /(?<=\| ')[a-z-]+/g,
  );

test.each(
  Object.entries({
    'fields.labels': Object.keys(FIELDS),
    'fields.options': Object.values(FIELDS).flatMap(({ key, options = [] }) =>
      options.map(option => `${key}.${option}`),
    ),
    errors: [...COMMON_ERRORS, ...codesIn('calls/errors')],
    problems: codesIn('input/checks'),
    reasons: Object.values(REASONS_FOR).flat(),
    'inbox.titles': Object.keys(NOTICE_TYPES),
    'inbox.bodies': Object.keys(NOTICE_TYPES),
  }),
)('%s has words for all that the domain names', (group, names) =>
  expect(names.filter(name => !EN[`${group}.${name}`])).toEqual([]),
);
