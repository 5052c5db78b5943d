import { randomUUID } from 'node:crypto';
import { actor } from '../../dev/demo/actors';
import { addMember } from '../../dev/demo/stock';
import { drawPicture, picturesFor } from '../../dev/pictures';
import { joinIds } from '../../domain/data/documents';
import { QUERIES } from '../../domain/data/queries';
import { readAll } from '../../domain/data/scan';
import { CATEGORIES } from '../../domain/listing/category';
import { requestFor, withTitleUnderstood } from '../../domain/requests/compose';
import { emptySearch } from '../../domain/search/search';
import { IDENTITY_PARTS } from '../../domain/trust/identity';

export const CAR = {
  category: 'car',
  title: 'Clean family Camry',
  description: 'One owner.',
  priceAED: 55_000,
  emirate: 'dubai',
  lat: 25.1,
  lng: 55.2,
  drawnCover: false,
  contact: { call: true, whatsapp: true, chat: true },
  attrs: {
    make: 'toyota',
    model: 'toyota-camry',
    year: 2016,
    mileage: 90_000,
    regionalSpecs: 'GCC',
    body: 'sedan',
    transmission: 'auto',
    fuel: 'petrol',
    carClass: 'family',
    colour: 'white',
    condition: 'used',
    sellerType: 'owner',
  },
};

export const MOBILE = {
  category: 'number',
  title: 'Easy mobile number',
  drawnCover: true,
  mediaIds: [],
  attrs: { kind: 'phone', digits: '0507777777', sellerType: 'owner' },
};

export const GROUNDS = { reason: 'scam', note: 'Asked for a deposit' };

export const newPhone = () =>
  `+97156${String(BigInt(`0x${randomUUID().slice(-12)}`)).slice(-7)}`;

/** Sets up people and listings through the server's own calls. */
export const marketOn = server => {
  const read = async (name, id, parentId?) =>
    (await server.doc(name, id, parentId).get()).data();

  const member = async (details = {}) => {
    const id = randomUUID();
    const user = await addMember(server, {
      id,
      displayName: `Member ${id.slice(0, 6)}`,
      phone: newPhone(),
      email: `${randomUUID()}@example.com`,
      ...details,
    });
    return { ...user, ...actor(server, user.id) };
  };
  const moderator = () => member({ role: 'moderator' });
  let staff;
  const approve = async (call, collection, id, grounds = null) => {
    staff ??= moderator();
    await (
      await staff
    ).call(call, {
      id,
      version: (await read(collection, id)).version,
      grounds,
    });
    return read(collection, id);
  };

  const upload = (owner, details = {}) => {
    const id = randomUUID();
    server.providers.media.deposit(
      {
        id,
        ownerId: owner.id,
        type: 'image',
        mimeType: 'image/svg+xml',
        confidential: false,
        ...details,
      },
      drawPicture(picturesFor(CAR, 1)[0]),
    );
    return id;
  };
  const submit = async (owner, changes = {}) => {
    const listing = {
      ...CAR,
      mediaIds: changes.mediaIds ?? [upload(owner)],
      ...changes,
    };
    return read(
      'listings',
      (await owner.call('submitListing', { draftId: randomUUID(), listing }))
        .id,
    );
  };
  const judge = (id, grounds?) =>
    approve('judgeListing', 'listings', id, grounds);

  const judgeRequest = id => approve('judgeRequest', 'requests', id);
  const request = async (owner, title, changes = {}) => {
    const input = {
      ...withTitleUnderstood(requestFor(emptySearch('car'), title), true),
      budgetMaxAED: 500_000,
      ...changes,
    };
    const { id } = await owner.call('submitRequest', {
      draftId: randomUUID(),
      request: input,
    });
    return judgeRequest(id);
  };

  return {
    server,
    read,
    /** A listing's search card, in whichever category it is. */
    readCard: async id =>
      (
        await Promise.all(
          CATEGORIES.map(category => read('listingCards', id, category)),
        )
      ).find(Boolean),
    member,
    moderator,
    upload,
    submit,
    judge,
    judgeRequest,
    request,
    publish: async (owner, changes?) =>
      judge((await submit(owner, changes)).id),
    edit: async (owner, id, changes) =>
      owner.call('editListing', {
        id,
        listing: { ...(await read('listings', id)), ...changes },
      }),
    all: query => readAll(server.source, query),
    inbox: user => readAll(server.source, QUERIES.inbox(user.id)),
    balance: async user => (await read('users', user.id)).walletBalanceFils,
    block: (blocker, blocked) => {
      const id = joinIds(blocker.id, blocked.id);
      return server
        .doc('blocks', id)
        .set({ id, blockerId: blocker.id, blockedId: blocked.id });
    },
    save: async (user, listingId) => {
      const id = joinIds(user.id, listingId);
      await server
        .doc('saved', id)
        .set({ id, userId: user.id, listingId, createdAt: server.now() });
      return id;
    },
    report: async (targetType, targetId) => {
      const id = joinIds('reporter', targetId);
      await server.doc('reports', id).set({
        id,
        reporterId: 'reporter',
        targetType,
        targetId,
        ...GROUNDS,
        status: 'open',
        createdAt: server.now(),
      });
      return id;
    },
    identityImages: owner => ({
      ...Object.fromEntries(
        IDENTITY_PARTS.map(part => [
          part,
          upload(owner, { confidential: true }),
        ]),
      ),
      consents: true,
    }),
    lastCode: target =>
      /\d{6}/.exec(
        server.providers.mail.letters().find(({ to }) => to === target)?.text,
      )?.[0],
  };
};
