import type { Name } from '../../catalog/names';
import {
  isCounted,
  isCue,
  isKnown,
  isYear,
  meaningOf,
  type Phrase,
} from './phrases';
import { addChoice, EVIDENCE, markRead, type Reading } from './reading';

/** The names that a phrase was taken for. Namesakes make it several. */
type Taken = Map<Phrase | undefined, readonly Name[]>;

const isModel = (name: Name): boolean => name.catalog === 'model';
const isMake = (name: Name): boolean => name.catalog === 'make';
const isPlain = (name: Name): boolean => !name.needsContext;
const makeOf = ({ entry }: Name): string => entry.parent ?? entry.id;

const sharesMake = (name: Name, others: readonly Name[] = []): boolean =>
  others.some(other => makeOf(other) === makeOf(name));

const hasOtherSense = (phrase: Phrase): boolean =>
  phrase.figure !== undefined || phrase.meanings.length > 0;

/** `golf 2018` is a car, where `golf course` and `city car` are not. */
const standsAlone = (phrase: Phrase, phrases: readonly Phrase[]): boolean => {
  if (hasOtherSense(phrase)) {
    return phrases.length === 1 && !isYear(phrase) && !phrase.meanings.length;
  }
  const at = phrases.indexOf(phrase);
  return (
    phrases.every(each => isKnown(each) && !meaningOf(each, 'category')) &&
    (phrases.slice(0, at).every(each => isCue(each, 'filler')) ||
      [phrases[at - 1], phrases[at + 1]].some(isYear))
  );
};

interface Context {
  phrase: Phrase;
  phrases: readonly Phrase[];
  at: number;
  taken: Taken;
  /** What the other phrases have been taken for so far. */
  others: readonly Name[];
}

/** From the surest grounds for taking a name to the weakest. */
const GROUNDS: readonly ((name: Name, context: Context) => boolean)[] = [
  // A make, or an ordinary word that one of its models follows: `tank 300`.
  (name, { phrases, at }) =>
    isMake(name) &&
    (isPlain(name) || sharesMake(name, phrases[at + 1]?.names.filter(isModel))),
  // A model of a named make, even if it is also a make: `hyundai genesis`.
  (name, { phrase, taken, others }) =>
    isModel(name) &&
    (isPlain(name) || taken.has(phrase)) &&
    sharesMake(name, others),
  // Another make's model must be an alternative, unlike `tesla with charger`.
  (name, { phrase, phrases, at, taken, others }) =>
    isModel(name) &&
    isPlain(name) &&
    !taken.has(phrase) &&
    !isCounted(phrases, at) &&
    (!others.some(other => isMake(other) || phrase.isMistyped) ||
      isCue(phrases[at - 1], 'or', 'and')),
  // A figure or ordinary word after its make: `mazda 3 or 6`, `honda city`.
  (name, { phrase, phrases, at, taken, others }) => {
    if (!isModel(name) || taken.has(phrase)) {
      return false;
    }
    if (isCue(phrases[at - 1], 'or')) {
      return sharesMake(name, taken.get(phrases[at - 2]));
    }
    const makes = hasOtherSense(phrase) ? taken.get(phrases[at - 1]) : others;
    return sharesMake(name, makes) && !sharesMake(name, others.filter(isModel));
  },
  (_, { phrase, phrases, taken }) =>
    taken.size === 0 && standsAlone(phrase, phrases),
];

const takenNames = (phrases: readonly Phrase[]): Taken => {
  const taken: Taken = new Map();
  for (const holds of GROUNDS) {
    phrases.forEach((phrase, at) => {
      // `all models` is no Model S.
      const cars = meaningOf(phrase, 'label')
        ? []
        : phrase.names.filter(name => isMake(name) || isModel(name));
      const others =
        cars.length > 0
          ? [...taken].flatMap(([each, names]) =>
              each === phrase ? [] : names,
            )
          : [];
      const context = { phrase, phrases, at, taken, others };
      const names = cars.filter(name => holds(name, context));
      if (names.length > 0) {
        taken.set(phrase, names);
      }
    });
  }
  return taken;
};

const evidenceOf = (names: readonly Name[], taken: Taken): number => {
  if (taken.size > 1 || names.some(isPlain)) {
    return EVIDENCE.subject;
  }
  return names.some(isMake) ? EVIDENCE.hint : EVIDENCE.none;
};

/** In `range rover 2019 velar`, the Velar narrows the Range Rover. */
const isNarrowed = ({ entry }: Name, models: readonly Name[]): boolean =>
  models.some(model => model.entry.id.startsWith(`${entry.id}-`));

export const readCars = (reading: Reading): void => {
  const taken = takenNames(reading.phrases);
  const models = [...taken.values()].flat().filter(isModel);
  for (const phrase of reading.phrases) {
    const names = taken.get(phrase);
    if (names) {
      names.forEach(name => addChoice(reading, 'make', makeOf(name)));
      markRead(reading, [phrase], evidenceOf(names, taken));
    }
  }
  models
    .filter(model => !isNarrowed(model, models))
    .forEach(model => addChoice(reading, 'model', model.entry.id));
};
