import { car, flat } from '../../../__tests__/samples';
import { allNames } from '../../../catalog/names';
import { nameOf, spellingsOf } from '../../../catalog/row';
import { matches } from '../../matches';
import { decodeSearch, isSameSearch } from '../../params';
import { searchForText } from '../../refine';
import { foldedWords } from '../fold';
import { termName, titleTerms, withPhrasesJoined } from '../glossary';
import { GLOSSARY_ROWS } from '../glossaryRows';
import { allMeanings } from '../meanings';
import { parseQuery } from '../parseQuery';

test.each([
  ['patrol platinum', 'باترول بلاتينيوم'],
  ['land cruiser GXR fully loaded', 'لاندكروزر جي اكس ار فل اوبشن'],
  ['mercedes AMG no accidents', 'مرسيدس اي ام جي خالية من الحوادث'],
  ['pajero 7 seater V6', 'باجيرو ٧ ركاب ٦ سلندر'],
  ['camry from first owner', 'كامري من المالك الأول'],
  ['camry red interior', 'كامري داخلية حمراء'],
  ['flat with balcony and sea view', 'شقة ببلكونة وإطلالة بحرية'],
  ['studio from owner, first tenant', 'استوديو من المالك أول ساكن'],
  ['3 bed villa with swimming pool', 'فيلا ٣ غرف بمسبح'],
])('%s is %s', (english, arabic) => {
  expect(parseQuery(arabic)).toEqual(parseQuery(english));
});

test('every spelling of a term finds a title that has any other, and shows under its name', () => {
  // "New" alone is a car's condition.
  for (const row of GLOSSARY_ROWS.filter(each => !each.startsWith('New|'))) {
    const texts = spellingsOf(row).map(({ text }) => text);
    for (const head of ['2020 camry', 'villa']) {
      const [id] = parseQuery(`${head} ${texts[0]}`).words;
      expect(termName(id)).toEqual(nameOf(row));
      for (const text of texts) {
        expect([text, parseQuery(`${head} ${text}`)]).toEqual([
          text,
          { ...parseQuery(head), words: [id] },
        ]);
        expect(titleTerms(`Nice, ${text}!`)).toContain(id);
      }
    }
  }
});

test.each([
  'camry low mileage 45000',
  'camry low km under 45k',
  'كامري ممشى قليل ٤٥ ألف',
])('the figure in %s is a mileage', text =>
  expect(parseQuery(text).ranges).toEqual({ mileage: { max: 45_000 } }),
);

test.each(['low mileage 2020 camry', 'camry 2020 low km'])(
  'the figure in %s is a year',
  text =>
    expect(parseQuery(text)).toMatchObject({
      ranges: { year: { min: 2020, max: 2020 } },
      words: ['lowmileage'],
    }),
);

test('no phrase takes a word from a name or a filter', () => {
  const phrases = [
    ...allNames().map(({ words }) => words),
    ...allMeanings().map(({ text }) => foldedWords(text)),
  ];
  expect(
    phrases.filter(words => withPhrasesJoined(words).length < words.length),
  ).toEqual([]);
});

test.each([
  ['بدون حوادث', 'Clean, accident-free', true],
  ['accident', 'Clean, accident-free', true],
  ['accident free', 'Minor accident, free insurance', false],
  ['accident, free insurance', 'Minor accident, free insurance', true],
  ['sunroof', 'نظيفة مع فتحة سقف', true],
])('%s in the title "%s": %s', (text, title, found) => {
  expect(matches(searchForText(text, 'car'), car({ title }))).toBe(found);
});

test('a search stored or linked with an Arabic word means its term', () => {
  const stored = 'category=property&words=بلكون';

  expect(isSameSearch(stored, searchForText('balcony', 'property'))).toBe(true);
  for (const title of ['Flat with a balcony', 'شقة مع بلكونة']) {
    expect(matches(decodeSearch(stored), flat({ title }))).toBe(true);
  }
});
