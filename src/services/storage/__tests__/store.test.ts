import { NOW } from '../../../../domain/__tests__/samples';
import { checkListing } from '../../../../domain/listing/checkListing';
import { inputOf } from '../../../../domain/listing/draft';
import { drain } from '../../chat/outbox';
import { forgetUser, storage, storeAt } from '../store';
import { draftsStore, outboxStore } from '../stores';
import format1 from './format1.json';

const KEY = 'user/me/list';
const list = () => storeAt(KEY, []);
const add = item => list().update(items => [...items, item]);
const onDisk = async () => JSON.parse(await storage.getItem(KEY));

afterEach(() => forgetUser('me'));

test('changes made before the first read build on what is stored', async () => {
  await storage.setItem(KEY, '{"version":1,"value":["old"]}');
  await Promise.all([add('a'), add('b')]);

  expect(await onDisk()).toEqual({ version: 1, value: ['old', 'a', 'b'] });
});

test('watchers see a change before it is on disk', async () => {
  await list().read();
  const seen = [];
  list().subscribe(() => seen.push(list().peek()));

  const written = add('a');
  expect(seen).toEqual([['a']]);
  await written;
});

test('a failed write is reported, and the next one makes up for it', async () => {
  jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('Disk full'));

  await expect(add('a')).rejects.toThrow('Disk full');
  await add('b');
  expect((await onDisk()).value).toEqual(['a', 'b']);
});

// Phones hold this format. Never edit the fixture: migrate it in store.ts.
describe('stored in format 1', () => {
  beforeEach(() =>
    Promise.all(
      Object.entries(format1).map(([key, entry]) =>
        storage.setItem(key, JSON.stringify(entry)),
      ),
    ),
  );

  test('a draft opens on its step, and can be submitted', async () => {
    const [draft] = await draftsStore('me').read();

    expect(draft.step).toBe('price');
    expect(checkListing(inputOf(draft), NOW).value).toMatchObject({
      priceAED: 55_000,
      attrs: { year: 2020 },
      mediaIds: ['uploaded', 'waiting'],
    });
  });

  test('a queue sends what was waiting', async () => {
    const send = jest.fn();
    await drain(outboxStore('me'), send);

    expect(send.mock.calls).toMatchObject([
      [{ conversationId: 'car_me', text: 'كم آخر سعر؟', opensChat: true }],
    ]);
  });
});
