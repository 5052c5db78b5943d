import { QUERIES } from '../../domain/data/queries';
import { readRequests } from '../../domain/requests/browse';
import { withoutIndex } from '../../domain/search/index/card';
import { firstCursor, readResults } from '../../domain/search/page';
import { searchForText } from '../../domain/search/refine';
import { parseQuery } from '../../domain/search/text/parseQuery';
import { JOBS } from '../../functions/src/jobs';
import { sourceOf } from '../../src/services/firestore/read';
import { clientOf, closeClients } from '../support/client';
import { newWorld } from '../support/world';
// Projects hold documents like these. Never edit the fixture: migrate it.
import format1 from './format1.json';

const IDS = ['demo-car', 'demo-home', 'demo-number'];
let world, seller;

const migrate = () => JOBS.migrate.run(world.server);
const cardIds = async () =>
  (await world.all(QUERIES.sellerCards('seller'))).map(({ id }) => id).sort();

beforeEach(async () => {
  world = newWorld();
  seller = await world.member({ id: 'seller' });
  await Promise.all(
    Object.entries(format1).map(([path, data]) =>
      world.server.db.doc(path).set(data),
    ),
  );
});
afterAll(closeClients);

test('every card moves whole, and its listing stays as it was', async () => {
  await migrate();

  for (const id of IDS) {
    expect(withoutIndex(await world.readCard(id))).toEqual(
      withoutIndex(format1[`listingCards/${id}`]),
    );
    expect(await world.read('listings', id)).toEqual(format1[`listings/${id}`]);
  }
  expect(await cardIds()).toEqual(IDS);
  expect(await world.all(QUERIES.cardsAtRoot())).toEqual([]);
});

test('a guest then finds each by its title', async () => {
  await migrate();
  const source = sourceOf(clientOf(world.projectId));

  for (const id of IDS) {
    const { title, category } = format1[`listings/${id}`];
    const { items } = await readResults(
      source,
      {
        search: searchForText(title, category),
        sort: 'newest',
        hiddenOwners: [],
      },
      firstCursor(world.server.now()),
    );
    expect(items).toMatchObject([{ id }]);
  }
});

test('a listing that was sold or deleted before its card moved stays out of search', async () => {
  await seller.call('changeListing', { id: 'demo-car', move: 'markSold' });
  await seller.call('changeListing', { id: 'demo-home', move: 'delete' });
  await migrate();

  expect(await cardIds()).toEqual(['demo-number']);
});

test('a request is found by its words in either language, and is otherwise as it was', async () => {
  const [, stored] = Object.entries(format1).find(([path]) =>
    path.startsWith('requests/'),
  );
  await migrate();

  for (const text of ['إطلالة بحرية', 'بلكونة', 'sea view balcony']) {
    const { items } = await readRequests(
      world.server.source,
      { criteria: parseQuery(text), sort: 'newest', hiddenOwners: [] },
      null,
    );
    expect(items).toEqual([{ ...stored, topics: expect.any(Array) }]);
  }
});

test('once it is done, a run reads no request again', async () => {
  await migrate();
  const source = { ...world.server.source };
  const read = jest.spyOn(source, 'read');
  await JOBS.migrate.run({ ...world.server, source });

  expect(read.mock.calls.map(([query]) => query)).toEqual([
    QUERIES.cardsAtRoot(),
  ]);
});

test('two runs at once move each card once', async () => {
  await Promise.all([migrate(), migrate()]);

  expect(await cardIds()).toEqual(IDS);
});
