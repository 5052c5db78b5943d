import { catalogEntry, type CatalogName } from '../../catalog';
import type { Name } from '../../catalog/names';
import { isCue, isKnown, type Phrase } from './phrases';
import {
  addChoice,
  EVIDENCE,
  markRead,
  type Reading,
  unreadAt,
} from './reading';

const namesIn = (catalog: CatalogName, phrase: Phrase): Name[] =>
  phrase.names.filter(name => name.catalog === catalog);

/** Only property has cities. Elsewhere, a city stands for its emirate. */
export const readCities = (reading: Reading): void => {
  for (const phrase of reading.unread) {
    const previous = reading.phrases[reading.phrases.indexOf(phrase) - 1];
    const place = [...namesIn('emirate', phrase), ...namesIn('city', phrase)]
      .filter(name => !name.needsContext || !previous || isCue(previous, 'in'))
      .at(0)?.entry;
    if (place?.parent && reading.category === 'property') {
      addChoice(reading, 'city', place.id);
      markRead(reading, [phrase], EVIDENCE.hint);
    } else if (place) {
      addChoice(reading, 'emirate', place.parent ?? place.id);
      markRead(reading, [phrase], EVIDENCE.none);
    }
  }
};

/** Of namesakes, those in a named city; failing that, all the likely ones. */
const areasMeant = (
  phrase: Phrase,
  previous: Phrase | undefined,
  namedCities: readonly (string | undefined)[],
): Name[] => {
  const areas = namesIn('area', phrase);
  const plain = areas.filter(name => !name.needsContext);
  const follows = isCue(previous, 'in');
  const isOrdinaryWord =
    plain.length === 0 &&
    (phrase.meanings.length > 0 || (previous && !isKnown(previous)));
  if (isOrdinaryWord) {
    return [];
  }
  const inCity = areas.filter(name => namedCities.includes(name.entry.parent));
  return (
    [inCity, plain].find(names => names.length > 0) ?? (follows ? areas : [])
  );
};

/**
 * Beside a city, an emirate either says where that is, as in `marina dubai`, or means
 * the city of its own name, as in `ajman or al ain`.
 */
const foldEmiratesIntoCities = (reading: Reading): void => {
  const { city: named, emirate: emirates = [] } = reading.choices;
  if (!named) {
    return;
  }
  const located = reading.phrases.some(phrase => isCue(phrase, 'or'))
    ? []
    : named.map(city => catalogEntry('city', city)?.parent);
  emirates
    .filter(emirate => !located.includes(emirate))
    .forEach(namesake => addChoice(reading, 'city', namesake));
  delete reading.choices.emirate;
};

export const readAreas = (reading: Reading): void => {
  const { city = [], emirate = [] } = reading.choices;
  reading.phrases.forEach((phrase, at) => {
    const previous = reading.phrases[at - 1];
    const areas = areasMeant(phrase, previous, [...city, ...emirate]);
    if (areas.length === 0 || !reading.unread.has(phrase)) {
      return;
    }
    for (const { entry } of areas) {
      addChoice(reading, 'area', entry.id);
      addChoice(reading, 'city', entry.parent ?? '');
    }
    // Al Barsha 1 is listed under Al Barsha.
    const next = unreadAt(reading, at + 1);
    const part = next && /^\d$/.test(next.words.join('')) ? [next] : [];
    markRead(reading, [phrase, ...part], EVIDENCE.clear);
  });
  foldEmiratesIntoCities(reading);
};
