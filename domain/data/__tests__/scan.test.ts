import fc from 'fast-check';
import { memorySource } from '../../guide/__tests__/memorySource';
import { readAll, scan } from '../scan';

const QUERY = { collection: 'saved', where: [], orderBy: [['place', 'asc']] };
const rows = length =>
  Array.from({ length }, (_, place) => ({ id: `row-${place}`, place }));

test('a page that rejects nothing costs its own 20 reads, in one trip', async () => {
  const source = memorySource(rows(50));
  await scan(source, QUERY, { after: null });
  expect(source.cost).toEqual({ reads: 20, trips: 1 });
});

test('running out of reads is not the end of the results', async () => {
  const page = await scan(memorySource(rows(500)), QUERY, {
    after: null,
    keep: () => false,
  });
  expect(page).toMatchObject({ items: [], next: expect.any(Array) });
});

test('pages keep to their size and budget, and together hold each kept row once', async () => {
  const small = fc.integer({ min: 1, max: 12 });
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.boolean(), { size: 'medium' }),
      small,
      small,
      async (kept, size, budget) => {
        const all = rows(kept.length);
        const keep = ({ place }) => kept[place];
        const found = [];
        let after = null;
        do {
          const page = await scan(memorySource(all), QUERY, {
            after,
            keep,
            size,
            budget,
          });
          expect(page.items.length).toBeLessThanOrEqual(size);
          expect(page.reads).toBeLessThanOrEqual(budget);
          found.push(...page.items);
          after = page.next;
        } while (after);
        expect(found).toEqual(all.filter(keep));
      },
    ),
    { seed: 971, numRuns: 50 },
  );
});

test.each([0, 100, 250])('readAll reads all of %d rows', async count =>
  expect(await readAll(memorySource(rows(count)), QUERY)).toEqual(rows(count)),
);
