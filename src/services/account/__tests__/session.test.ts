import { createQueryClient } from '../../cache/queryClient';
import { drain } from '../../chat/outbox';
import { forgetUser, storage } from '../../storage/store';
import {
  draftsStore,
  launchStore,
  outboxStore,
  recentSearchesStore,
} from '../../storage/stores';
import { watchUserId } from '../auth';
import { runSession } from '../session';

jest.mock('../auth', () => ({ watchUserId: jest.fn(() => () => {}) }));

let setup;
let stop;

const flush = () => jest.advanceTimersByTimeAsync(2000);
const authReports = userId => {
  watchUserId.mock.lastCall[1](userId);
  return flush();
};
const everythingStored = async () =>
  JSON.stringify(await storage.getMany(await storage.getAllKeys()));

beforeEach(async () => {
  jest.useFakeTimers();
  await launchStore().update(launch => ({ ...launch, userId: 'mariam' }));
  await draftsStore('mariam').update(() => [
    { title: 'secret', media: [{ id: 'photo' }] },
  ]);
  await outboxStore('mariam').update(() =>
    ['a', 'b'].map(id => ({ id, text: 'secret' })),
  );
  await recentSearchesStore('mariam').update(() => [{ text: 'secret' }]);

  setup = {
    queryClient: createQueryClient(),
    files: { discard: jest.fn() },
    onChange: jest.fn(),
    onError: jest.fn(),
  };
  stop = runSession(setup);
  await flush();
  setup.queryClient.setQueryData(['messages'], 'secret');
  await flush();
});

afterEach(() => {
  stop();
  return forgetUser('mariam');
});

test('the last user is back before Auth answers, and keeps their data when it does', async () => {
  expect(setup.onChange.mock.calls).toEqual([['mariam']]);
  await authReports('mariam');

  expect(await storage.getItem('user/mariam/cache')).toContain('secret');
});

describe.each([
  ['signing out', null],
  ['a change of user', 'khalid'],
])('%s', (_, next) => {
  test('leaves nothing private in memory, in storage or among the files', async () => {
    // The second of these is still waiting to be written.
    setup.queryClient.setQueryData(['users'], 'secret');
    setup.queryClient.setQueryData(['walletTxns'], 'secret');
    await authReports(next);

    expect(await everythingStored()).not.toMatch(/secret|mariam/);
    expect(await draftsStore('mariam').read()).toEqual([]);
    expect(setup.queryClient.getQueriesData({})).toEqual([]);
    expect(setup.files.discard).toHaveBeenCalledWith('photo');
    expect(setup.onChange).toHaveBeenLastCalledWith(next);
  });
});

test('a send that ends after sign-out does not write the queue back', async () => {
  const send = jest
    .fn()
    .mockImplementationOnce(() => authReports(null))
    .mockRejectedValue(new Error('Signed out'));
  await drain(outboxStore('mariam'), send);

  expect(await everythingStored()).not.toContain('secret');
});
