import { bodyFrom, car, flat, NOW, plate } from '../../__tests__/samples';
import {
  blankDraft,
  draftLike,
  draftProblems,
  draftToEdit,
  inputOf,
  stepsWith,
  withAttr,
  withCategory,
} from '../draft';

const editing = input => draftToEdit('listing', bodyFrom(input));
const faultySteps = draft => stepsWith(draftProblems(draft, NOW));

test('a new draft has something to fill in on each step', () =>
  expect(faultySteps(withCategory(blankDraft('draft', true), 'car'))).toEqual([
    'details',
    'media',
    'location',
    'price',
  ]));

test('a seller without a phone starts with chat alone', () =>
  expect(blankDraft('draft', false).contact).toEqual({
    call: false,
    whatsapp: false,
    chat: true,
  }));

test.each([car(), flat(), plate()])(
  'opening a $category to edit changes nothing',
  input => {
    expect(faultySteps(editing(input))).toEqual([]);
    expect(bodyFrom(inputOf(editing(input)))).toEqual(bodyFrom(input));
  },
);

test.each([
  ['nissan', 'nissan-patrol'],
  ['toyota', ''],
  ['other', 'other'],
])('choosing the make %s leaves a Patrol’s model as "%s"', (make, model) =>
  expect(withAttr(editing(car()), 'make', make).attrs.model).toBe(model),
);

test('a city settles the emirate and clears the area', () =>
  expect(withAttr(editing(flat()), 'city', 'al-ain')).toMatchObject({
    emirate: 'abu-dhabi',
    attrs: { area: '' },
  }));

test('a look at another category loses no answer', () => {
  const draft = withCategory(withCategory(editing(car()), 'number'), 'car');
  expect(bodyFrom(inputOf(draft))).toEqual(bodyFrom(car()));
});

test('a similar advert is a new one, without the title, photos or mileage', () =>
  expect(draftLike('next', bodyFrom(car()))).toMatchObject({
    id: 'next',
    listingId: null,
    title: '',
    media: [],
    attrs: { make: 'nissan', mileage: '' },
  }));
