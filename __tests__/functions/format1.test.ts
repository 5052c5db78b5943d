import { QUERIES } from '../../domain/data/queries';
import { firstCursor, readResults } from '../../domain/search/page';
import { searchForText } from '../../domain/search/refine';
import { JOBS } from '../../functions/src/jobs';
import { sourceOf } from '../../src/services/firestore/read';
import { clientOf, closeClients } from '../support/client';
import { newWorld } from '../support/world';
// Projects hold documents like these. Never edit the fixture: migrate it.
import format1 from './format1.json';

const IDS = ['demo-car', 'demo-home', 'demo-number'];
let world, seller;

const migrate = () => JOBS.moveCards.run(world.server);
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
    expect(await world.readCard(id)).toEqual(format1[`listingCards/${id}`]);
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

test('two runs at once move each card once', async () => {
  await Promise.all([migrate(), migrate()]);

  expect(await cardIds()).toEqual(IDS);
});
