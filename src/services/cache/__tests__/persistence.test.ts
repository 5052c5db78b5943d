import { createQueryClient } from '../queryClient';
import { persistCache } from '../persistence';
import { storage } from '../../storage/store';

const launch = async (userId = 'me') => {
  const client = createQueryClient();
  await persistCache(client, userId);
  return client;
};

const flush = () => jest.advanceTimersByTimeAsync(2000);

const keptAfterRestart = async (key, data) => {
  (await launch()).setQueryData(key, data);
  await flush();
  return (await launch()).getQueryData(key);
};

beforeEach(() => {
  jest.useFakeTimers();
  return storage.clear();
});

test('a restart brings back the first page of a list', async () => {
  const list = { pages: ['first', 'second'], pageParams: [null, 'cursor'] };
  expect(await keptAfterRestart(['results'], list)).toEqual({
    pages: ['first'],
    pageParams: [null],
  });
});

test('what a moderator sees is never stored', async () =>
  expect(
    await keptAfterRestart(['moderation', 'identity'], 'link'),
  ).toBeUndefined());

test.each(['other', null])('user %s gets none of my cache', async userId => {
  expect(await keptAfterRestart(['messages'], 'secret')).toBe('secret');
  expect((await launch(userId)).getQueryData(['messages'])).toBeUndefined();
});

test('a failed refresh does not lose the last answer', async () => {
  const client = await launch();
  client.setQueryData(['results'], 'cars');
  await client.prefetchQuery({
    queryKey: ['results'],
    queryFn: () => Promise.reject(new Error('No network')),
    staleTime: 0,
  });
  await flush();

  expect((await launch()).getQueryState(['results'])).toMatchObject({
    data: 'cars',
    error: null,
  });
});

test('the oldest answers make way, to stay under Android’s 2 MB', async () => {
  const client = await launch();
  for (let index = 1; index <= 30; index++) {
    // Three bytes each in UTF-8, which is the most that a character takes.
    client.setQueryData(['listings', index], 'ﷲ'.repeat(50_000), {
      updatedAt: Date.now() + index,
    });
  }
  await flush();

  expect(
    Buffer.byteLength(await storage.getItem('user/me/cache')),
  ).toBeLessThan(2_000_000);
  const restarted = await launch();
  expect(
    [1, 30].map(index => Boolean(restarted.getQueryData(['listings', index]))),
  ).toEqual([false, true]);
});
