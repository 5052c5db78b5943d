import fc from 'fast-check';
import { car, idsOf, NOW, published, SEEDED } from '../../__tests__/samples';
import { memorySource } from '../../guide/__tests__/memorySource';
import { indexedCardOf } from '../../search/index/card';
import { emptySearch } from '../../search/search';
import { DAY, MINUTE } from '../../time';
import { nextTurn } from '../showcase';

const plain = indexedCardOf(published(car()).listing);
const boosted = (id, changes) => ({
  ...plain,
  id,
  boostTier: 'vip',
  boostUntil: NOW + DAY,
  ...changes,
});

const turn = async (cards, showcase, afterId = '') =>
  idsOf(
    await nextTurn(
      memorySource(cards),
      {
        showcase,
        search: emptySearch('car'),
        hiddenOwners: ['blocked'],
        afterId,
      },
      NOW,
    ),
  );

test('the carousel shows running VIP boosts, and the strip featured ones too', async () => {
  const cards = [
    boosted('vip'),
    boosted('featured', { boostTier: 'featured' }),
    boosted('free', { boostTier: 'free' }),
    boosted('lapsed', { boostUntil: NOW - MINUTE }),
    boosted('hidden', { ownerId: 'blocked' }),
    boosted('villa', { category: 'property' }),
  ];
  expect(await turn(cards, 'carousel')).toEqual(['vip']);
  expect(await turn(cards, 'strip')).toEqual(['featured', 'vip']);
});

test('wherever the turns start, no boost gets two showings ahead of another', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.uniqueArray(fc.uuid(), { minLength: 1, maxLength: 23, size: 'max' }),
      fc.uuid(),
      async (ids, start) => {
        const cards = ids.map(id => boosted(id));
        const shown = [];
        for (let visit = 1; visit <= 6; visit++) {
          shown.push(...(await turn(cards, 'carousel', shown.at(-1) ?? start)));
          const counts = ids.map(
            id => shown.filter(other => other === id).length,
          );
          expect(shown).toHaveLength(visit * Math.min(5, ids.length));
          expect(Math.max(...counts) - Math.min(...counts)).toBeLessThanOrEqual(
            1,
          );
        }
      },
    ),
    { ...SEEDED, numRuns: 40 },
  );
});
