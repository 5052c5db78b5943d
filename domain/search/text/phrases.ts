import { exactNames, type Name, nearNames } from '../../catalog/names';
import { remembering } from '../../catalog/tables';
import { parseAmount } from '../../input/amount';
import { type FieldKey, FIELDS } from '../../listing/fields';
import type { Cue } from './grammar';
import { isLookAlike } from './lookAlikes';
import { type Meaning, meaningsOf } from './meanings';

/** Neighbouring tokens that mean something together, or one that means nothing. */
export interface Phrase {
  words: readonly string[];
  names: readonly Name[];
  meanings: readonly Meaning[];
  figure?: number;
  isMistyped?: true;
}

const LONGEST_PHRASE = 5;

/** And, in, to; and the article that English joins to an Arabic name. */
const PREFIXES: readonly (readonly [RegExp, string])[] = [
  [/^و?لل(?=..)/, 'ال'],
  [/^[وبل](?=...)/, ''],
  [/^و[بل](?=...)|^ف(?=ال..)|^al(?=.{5})/, ''],
];

/** The M of `330 M Sport` and the K of `2021 K5` scale nothing. */
const SCALED_FIGURE =
  /^(?:\d{1,3}(?:\.\d+)? k|\d{1,2}(?:\.\d+)? m|\d\S* \D{3,})$/;
const SCALE = /^(?:k|thousand|million|الا?ف|مليون|ملايين)$/;

export const textOf = (...phrases: (Phrase | undefined)[]): string =>
  phrases.map(phrase => phrase?.words.join(' ')).join(' ');

export const meaningOf = <Type extends Meaning['type']>(
  phrase: Pick<Phrase, 'meanings'> | undefined,
  type: Type,
): Extract<Meaning, { type: Type }> | undefined =>
  phrase?.meanings.find(
    (meaning): meaning is Extract<Meaning, { type: Type }> =>
      meaning.type === type,
  );

export const isCue = (
  phrase: Pick<Phrase, 'meanings'> | undefined,
  ...cues: Cue[]
): boolean =>
  phrase?.meanings.some(
    meaning => meaning.type === 'cue' && cues.includes(meaning.cue),
  ) ?? false;

export const isKnown = ({ names, meanings, figure }: Phrase): boolean =>
  names.length > 0 || meanings.length > 0 || figure !== undefined;

export const isYear = (phrase: Phrase | undefined): boolean =>
  /^(?:19[5-9]|20[0-3])\d$/.test(textOf(phrase));

export const fitsField = (key: FieldKey, value: number): boolean => {
  const field = FIELDS[key];
  return 'max' in field && typeof field.max === 'number' && value <= field.max;
};

const figureOf = (words: readonly string[]): number | undefined => {
  const [first = '', scale] = words;
  const text = words.join(' ');
  const isFigure =
    scale === undefined
      ? /^\d/.test(first)
      : words.length === 2 &&
        SCALED_FIGURE.test(text) &&
        (scale === 'm' || SCALE.test(scale));
  return (isFigure ? parseAmount(text) : null) ?? undefined;
};

const unprefixed = ([first = '', ...rest]: readonly string[]): string[][] =>
  PREFIXES.filter(([prefix]) => prefix.test(first)).map(([prefix, article]) => [
    first.replace(prefix, article),
    ...rest,
  ]);

const exactPhrase = remembering((text): Phrase => {
  const words = text.split(' ');
  const readAs = (form: readonly string[]): Phrase => {
    const meanings = meaningsOf(form);
    const figure = figureOf(form) ?? meaningOf({ meanings }, 'figure')?.value;
    return { words, names: exactNames(form), meanings, figure };
  };
  const asTyped = readAs(words);
  return isKnown(asTyped)
    ? asTyped
    : (unprefixed(words).map(readAs).find(isKnown) ?? asTyped);
});

/** Whether this is the unit of the figure before it: `3 غرف وصالة`, `120 m2`. */
export const isCounted = (phrases: readonly Phrase[], at: number): boolean => {
  const [previous, unit] = [phrases[at - 1], meaningOf(phrases[at], 'unit')];
  return (
    unit !== undefined &&
    !isYear(previous) &&
    fitsField(unit.key, previous?.figure ?? Infinity)
  );
};

/** Whether the words form a name only by chance: `a 4`, `A7 50`, `hills 2 bed`. */
const isChanceName = (
  singles: readonly Phrase[],
  start: number,
  end: number,
): boolean => {
  const [before, next] = [singles[start - 1], singles[end]];
  if (singles[start]?.words[0] === 'a') {
    return (
      singles[start + 1]?.words[0] !== 'class' &&
      !before?.names.some(name => name.catalog === 'make')
    );
  }
  const unit = meaningOf(next, 'unit');
  return (
    singles[end - 1]?.figure !== undefined &&
    (/\d \d/.test(textOf(...singles.slice(start, end))) ||
      SCALE.test(textOf(next)) ||
      (unit !== undefined && unit.key !== 'priceAED'))
  );
};

const namesNear = remembering((text): readonly Name[] => {
  const words = text.split(' ');
  const forms = isLookAlike(words) ? [] : [words, ...unprefixed(words)];
  return forms.map(nearNames).find(names => names.length > 0) ?? [];
});

/** A slip is in a word that means nothing, and adds no word of its own. */
const mistypedNames = (parts: readonly Phrase[]): readonly Name[] => {
  const hasStrayEdge = [parts[0], parts.at(-1)].some(
    part => meaningOf(part, 'cue') || /^\D$/.test(textOf(part)),
  );
  return hasStrayEdge || parts.every(isKnown)
    ? []
    : namesNear(textOf(...parts));
};

const COST = { exact: 1, mistyped: 2.5, unknown: 3 };

interface Split {
  phrases: Phrase[];
  cost: number;
}

const spanOf = (
  singles: readonly Phrase[],
  start: number,
  end: number,
): Split | undefined => {
  const parts = singles.slice(start, end);
  const single = parts.length === 1 ? parts[0] : undefined;
  const phrase = single ?? exactPhrase(textOf(...parts));
  const names = isKnown(phrase) ? undefined : mistypedNames(parts);
  if (names?.length === 0) {
    return single && { phrases: [single], cost: COST.unknown };
  }
  const isWording = phrase.meanings.length > 0 || phrase.figure !== undefined;
  const isChance = isWording
    ? meaningOf(phrase, 'count') && isCounted(singles, start)
    : isChanceName(singles, start, end);
  if (!single && isChance) {
    return undefined;
  }
  return names
    ? { phrases: [{ ...phrase, names, isMistyped: true }], cost: COST.mistyped }
    : { phrases: [phrase], cost: COST.exact };
};

const SUBJECTS: readonly FieldKey[] = ['propertyType', 'purpose', 'kind'];

/** `red interior` is no colour, and `marina view` is no area. */
const unlessCancelled = (
  phrase: Phrase,
  at: number,
  phrases: readonly Phrase[],
): Phrase =>
  meaningOf(phrases[at - 1], 'cancelsNext') ||
  meaningOf(phrases[at + 1], 'cancelsPrevious')
    ? {
        ...phrase,
        names: phrase.names.filter(({ catalog }) => catalog !== 'area'),
        meanings: phrase.meanings.filter(meaning =>
          meaning.type === 'choice'
            ? SUBJECTS.includes(meaning.key)
            : meaning.type !== 'category',
        ),
      }
    : phrase;

/**
 * The split that explains most with fewest phrases. Taking the longest phrase
 * from the left would read `dubai land cruiser` as Dubailand and a cruiser.
 */
export const phrasesOf = (tokens: readonly string[]): Phrase[] => {
  const singles = tokens.map(exactPhrase);
  const cheapest: Split[] = [{ phrases: [], cost: 0 }];
  for (let end = 1; end <= singles.length; end += 1) {
    for (let at = Math.max(0, end - LONGEST_PHRASE); at < end; at += 1) {
      const [head, span] = [cheapest[at], spanOf(singles, at, end)];
      const toBeat = cheapest[end]?.cost ?? Infinity;
      // A tie goes to the split whose earlier phrase is longer.
      if (head && span && head.cost + span.cost <= toBeat) {
        cheapest[end] = {
          phrases: [...head.phrases, ...span.phrases],
          cost: head.cost + span.cost,
        };
      }
    }
  }
  // Readers tell phrases apart by identity, so a repeated one needs its own copy.
  return (
    cheapest
      .at(-1)
      ?.phrases.map(phrase => ({ ...phrase }))
      .map(unlessCancelled) ?? []
  );
};
