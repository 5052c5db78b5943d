import { randomUUID } from 'node:crypto';
import { CAR, MOBILE } from '../__tests__/support/market';
import { QUERIES } from '../domain/data/queries';
import { DAY } from '../domain/time';
import { expect, market, scrollTo, test } from './support/test';

const LENGTH = 45;

/** Adds ever older copies of a list's only row, each changed to show its number. */
const lengthen = async (query, changes) => {
  const [model] = await market.all(query);
  const [[sortField]] = query.orderBy;
  const batch = market.server.db.batch();
  for (let number = 2; number <= LENGTH; number++) {
    const id = randomUUID();
    batch.set(market.server.doc(query.collection, id), {
      ...model,
      ...changes(number),
      id,
      [sortField]: model[sortField] - number * DAY,
    });
  }
  await batch.commit();
};

test('chats, the inbox and the ledger scroll to their oldest rows', async ({
  open,
}) => {
  const [seller, buyer] = await Promise.all([market.member(), market.member()]);
  const { id } = await market.publish(seller);
  await lengthen(QUERIES.inbox(seller.id), number => ({
    params: { title: `Car ${number}` },
  }));
  await seller.call('topUp', {
    key: randomUUID(),
    amountAED: 10,
    cardToken: 'succeed',
  });
  await lengthen(QUERIES.ledger(seller.id), number => ({
    amountFils: number * 100_00,
  }));
  await buyer.say({ listingId: id, buyerId: buyer.id }, 'Hello');
  await expect
    .poll(() => market.all(QUERIES.chatsOf(seller.id)))
    .toHaveLength(1);
  await lengthen(QUERIES.chatsOf(seller.id), number => ({
    lastMessage: { kind: 'text', senderId: buyer.id, text: `Hello ${number}` },
  }));

  for (const [path, oldest] of [
    ['/inbox', /Car 45/],
    ['/wallet', /4,500/],
    ['/chats', /Hello 45/],
  ]) {
    const phone = await open(path, { as: seller });
    await scrollTo(phone, phone.text(oldest));
  }
});

test('a seller’s page scrolls through the listings of every category', async ({
  open,
}) => {
  const seller = await market.member();
  const titleOf = number => `Advert ${number} of this seller`;
  for (let number = 1; number <= 23; number++) {
    await market.publish(seller, {
      ...(number % 2 ? CAR : MOBILE),
      title: titleOf(number),
    });
  }

  const phone = await open(`/seller/${seller.id}`);
  for (const number of [23, 22, 2, 1]) {
    await scrollTo(
      phone,
      phone.byId('listing-card').filter({ hasText: titleOf(number) }),
    );
  }
});
