import { car, idsOf, published } from '../../__tests__/samples';
import { memorySource } from '../../guide/__tests__/memorySource';
import { indexedCardOf } from '../../search/index/card';
import { decodeSearch } from '../../search/params';
import { emptySearch } from '../../search/search';
import { parseQuery } from '../../search/text/parseQuery';
import { listingsFitting, readRequests, requestsFitting } from '../browse';
import { requestFor, retitled, withTitleUnderstood } from '../compose';
import { checkRequest, findableBy } from '../request';

const typed = (title, changes) => ({
  ...withTitleUnderstood(requestFor(emptySearch('car'), title), true),
  budgetMaxAED: 60_000,
  ...changes,
});

const wanted = (id, title, changes) => {
  const content = checkRequest(typed(title, changes)).value;
  return {
    id,
    ownerId: 'buyer',
    status: 'live',
    createdAt: 0,
    ...content,
    ...findableBy(content),
  };
};

const card = changes => indexedCardOf(published(car(changes)).listing);

test('the minimum budget cannot pass the maximum', () => {
  const budget = budgetMaxAED =>
    checkRequest(
      typed('Villa in Dubai', { budgetMinAED: '2,000,000', budgetMaxAED }),
    );
  expect(budget('1,000,000').problems).toEqual({
    budgetMinAED: { code: 'min-above-max' },
  });
  expect(budget('٢ مليون').value).toMatchObject({
    category: 'property',
    budgetMinAED: 2_000_000,
    budgetMaxAED: 2_000_000,
  });
});

test('a request made from a search takes its budget and emirate', () =>
  expect(
    requestFor(decodeSearch('category=car&emirate=ajman&priceAED=100-900'), ''),
  ).toMatchObject({
    category: 'car',
    emirate: 'ajman',
    budgetMinAED: 100,
    budgetMaxAED: 900,
  }));

test('a listing finds the live requests that it fits, in either language', async () => {
  const source = memorySource([
    wanted('arabic', 'مطلوب نيسان باترول نظيف'),
    wanted('english', 'Nissan Patrol 2020', { emirate: 'dubai' }),
    wanted('other-car', 'Toyota Camry'),
    wanted('low-budget', 'Nissan Patrol', { budgetMaxAED: 54_999 }),
    wanted('elsewhere', 'Nissan Patrol', { emirate: 'ajman' }),
    wanted('pending', 'Nissan Patrol', { status: 'pending' }),
    wanted('own', 'Nissan Patrol', { ownerId: 'seller' }),
    wanted('blocked', 'Nissan Patrol', { ownerId: 'blocked' }),
    wanted('suspended', 'Nissan Patrol', { ownerSuspended: true }),
  ]);
  expect(
    idsOf(await requestsFitting(source, card(), ['blocked'])).sort(),
  ).toEqual(['arabic', 'english']);
});

test('a seller is offered only their own listings that fit', async () => {
  const source = memorySource([
    card({ id: 'fits' }),
    card({ id: 'dear', priceAED: 60_001 }),
    card({ id: 'theirs', ownerId: 'stranger' }),
  ]);
  expect(
    idsOf(
      await listingsFitting(
        source,
        wanted('patrol', 'Nissan Patrol'),
        'seller',
      ),
    ),
  ).toEqual(['fits']);
});

test('an Arabic search finds English requests, highest budget first', async () => {
  const source = memorySource([
    wanted('modest', 'Nissan Patrol'),
    wanted('rich', 'Nissan Patrol', { budgetMaxAED: 300_000 }),
    wanted('camry', 'Toyota Camry'),
    wanted('blocked', 'Nissan Patrol', { ownerId: 'blocked' }),
  ]);
  const browse = {
    criteria: parseQuery('باترول'),
    sort: 'budget',
    hiddenOwners: ['blocked'],
  };
  expect(idsOf((await readRequests(source, browse, null)).items)).toEqual([
    'rich',
    'modest',
  ]);
});

describe('a title typed key by key', () => {
  const keyed = (title, start = {}) =>
    [...title].reduce(
      (input, letter) => retitled(input, { title: input.title + letter }),
      { ...requestFor(emptySearch('car'), ''), ...start },
    );

  test.each([
    'Nissan Patrol under 80,000 km',
    'باترول اقل من 100 الف كم',
    'Lexus up to 2022',
  ])('%s sets no budget', title => {
    expect(keyed(title)).toMatchObject({ budgetMinAED: '', budgetMaxAED: '' });
  });

  test('fills in a budget, but not over one that was set by hand', () => {
    expect(keyed('Patrol under 150k in Dubai')).toMatchObject({
      budgetMaxAED: 150_000,
      emirate: 'dubai',
    });
    expect(
      keyed('Patrol under 150k', { budgetMaxAED: '90,000' }).budgetMaxAED,
    ).toBe('90,000');
  });
});
