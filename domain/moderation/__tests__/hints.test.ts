import { car, flat, plate, published } from '../../__tests__/samples';
import { hintsFor } from '../hints';

const listing = input => published(input).listing;
const STRANGER = { id: 'twin', ownerId: 'stranger' };
const PERMIT = { attrs: { permitNumber: '7112345' } };

test.each([
  [
    'a plate that someone else lists',
    ['same-number'],
    plate(),
    [plate(STRANGER)],
  ],
  [
    'the same digits under another code',
    [],
    plate({ attrs: { plateCode: '7' } }),
    [plate(STRANGER)],
  ],
  [
    'a permit that is in use',
    ['same-permit'],
    flat(PERMIT),
    [flat({ ...PERMIT, ...STRANGER })],
  ],
  [
    'the seller’s own car under a new title',
    ['repeat'],
    car({ title: 'Urgent sale' }),
    [car({ id: 'twin' })],
  ],
  ['a like car from another seller', [], car(), [car(STRANGER)]],
  ['an edit beside its own live version', [], plate(), [plate()]],
  [
    'a phone number in the title',
    ['contact-in-text'],
    car({ title: 'باترول ٠٥٠١٢٣٤٥٦٧' }),
    [],
  ],
  [
    'a code that the emirate lacks',
    ['unknown-plate-code'],
    plate({ attrs: { plateCode: 'ZZ' } }),
    [],
  ],
])('%s gives the hints %j', (_, hints, advert, twins) =>
  expect(hintsFor(listing(advert), twins.map(listing))).toEqual(hints),
);
