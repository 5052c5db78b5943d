import {
  type Emirate,
  EMIRATE_CENTRES,
} from '../../../domain/catalog/emirates';
import { PLATE_CODES } from '../../../domain/catalog/plateCodes';
import {
  type NumberPattern,
  patternsOf,
} from '../../../domain/listing/numberPatterns';
import { deckOf } from './deck';
import { askingPrice, type Author, type Draft, pinNear } from './draft';
import { mobileWording, plateWording } from './numberWording';
import type { Random, Weighted } from './random';

/** Shares add up to 80, the numbers in a demo of 400 adverts. */
const dealIssuer = deckOf<Emirate | 'mobile'>([
  ['dubai', 28],
  ['abu-dhabi', 13],
  ['mobile', 14],
  ['sharjah', 8],
  ['ajman', 5],
  ['ras-al-khaimah', 5],
  ['fujairah', 4],
  ['umm-al-quwain', 3],
]);

/** So that searches for 786 and for the mask 7X7X7 always find a Dubai plate. */
const SHOWCASE_SHAPES = ['7a7a7', 'ab786', '7a7b7', 'a786', '1971', 'a911'];

/** In a shape, each letter stands for a different digit. */
const PLATE_SHAPES: Weighted<string> = [
  ['ab', 1],
  ['abc', 3],
  ['aba', 3],
  ['aaa', 1],
  ['a00', 1],
  ['345', 1],
  ['abcd', 6],
  ['abba', 4],
  ['abab', 4],
  ['aaab', 3],
  ['a000', 2],
  ['aaaa', 2],
  ['4567', 1],
  ['abcde', 8],
  ['abcba', 5],
  ['ababa', 4],
  ['aaabc', 5],
  ['abbbb', 3],
  ['ab000', 4],
  ['aaaaa', 2],
  ['12345', 1],
  ['54321', 1],
];

const MOBILE_SHAPES = [
  'aaaaaab',
  'abbbbbb',
  'abababa',
  'abc0000',
  'aaabbbb',
  'abcdcba',
  'abccccd',
];
const MOBILE_PREFIXES = ['050', '050', '052', '054', '055', '056', '058'];
const PLAIN_MOBILE_VALUE = 3500;

/** A Dubai plate with no pattern, by its count of digits. */
const plainPlateValue = (length: number): number => 5500 * 7.2 ** (5 - length);

const DEMAND: Record<Emirate, number> = {
  dubai: 1,
  'abu-dhabi': 0.95,
  sharjah: 0.6,
  ajman: 0.28,
  'ras-al-khaimah': 0.3,
  'umm-al-quwain': 0.27,
  fujairah: 0.24,
};

const PREMIUMS: Record<NumberPattern, number> = {
  allAlike: 9,
  run: 5,
  round: 3.4,
  alternating: 2.8,
  repeating: 2,
  palindrome: 1.7,
};

/** A pattern is rarer among long numbers, so it lifts them more. */
const premium = (digits: string): number =>
  Math.max(
    /786|911|971/.test(digits) ? 2.2 : 1,
    ...patternsOf(digits).map(pattern => PREMIUMS[pattern]),
  ) **
  (Math.min(digits.length, 5) ** 2 / 14);

const digitsOf = (shape: string, random: Random): string => {
  const digits = random.sample([...'123456789'], 5).join('');
  return shape.replace(/[a-e]/g, letter =>
    digits.charAt('abcde'.indexOf(letter)),
  );
};

type Offer = Omit<Draft, 'emirate' | 'lat' | 'lng'>;

const mobileOffer = (author: Author): Offer => {
  const { random } = author;
  const digits =
    random.pick(MOBILE_PREFIXES) + digitsOf(random.pick(MOBILE_SHAPES), random);
  return {
    ...mobileWording(digits, author),
    priceAED: askingPrice(PLAIN_MOBILE_VALUE * premium(digits), random),
    attrs: { kind: 'phone', digits },
  };
};

const plateOffer = (
  plateEmirate: Emirate,
  turn: number,
  author: Author,
): Offer => {
  const { random } = author;
  const showcase = plateEmirate === 'dubai' ? SHOWCASE_SHAPES[turn] : undefined;
  const digits = digitsOf(showcase ?? random.weighted(PLATE_SHAPES), random);
  const plateCode = random.pick(PLATE_CODES[plateEmirate]);
  return {
    ...plateWording(plateEmirate, plateCode, digits, author),
    priceAED: askingPrice(
      plainPlateValue(digits.length) * DEMAND[plateEmirate] * premium(digits),
      random,
    ),
    attrs: {
      kind: 'plate',
      plateEmirate,
      plateCode,
      digits,
      vehicleType: 'car',
      plateType: 'private',
    },
  };
};

export const numberDraft = (index: number, author: Author): Draft => {
  const { random } = author;
  const { item: issuer, turn } = dealIssuer(index);
  const offer =
    issuer === 'mobile'
      ? mobileOffer(author)
      : plateOffer(issuer, turn, author);
  const emirate =
    issuer === 'mobile'
      ? random.pick<Emirate>(['dubai', 'abu-dhabi', 'sharjah'])
      : issuer;
  return {
    ...offer,
    ...pinNear(EMIRATE_CENTRES[emirate], 0.009, random),
    emirate,
    attrs: {
      ...offer.attrs,
      sellerType: random.chance(0.6) ? 'owner' : 'dealer',
    },
  };
};
