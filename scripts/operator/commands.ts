import type { User } from '../../domain/account/user';
import { BOOST_TIERS, STANDARD_PACKAGES } from '../../domain/boost/boost';
import { MARKET_SETTINGS_ID } from '../../domain/data/documents';
import { QUERIES } from '../../domain/data/queries';
import { readAll } from '../../domain/data/scan';
import { parseLoginTarget } from '../../domain/input/loginTarget';
import { findUser } from '../../functions/src/accounts/account';
import { forEach } from '../../functions/src/core/forEach';
import { type Server, transact } from '../../functions/src/core/server';
import { amendListing } from '../../functions/src/listings/store';
import { missingFrom } from '../../functions/src/providers/providers';
import { reindexRequests } from '../../functions/src/requests/reindex';

type Command = (server: Server, argument: string) => Promise<string>;

const settingRole =
  (role: User['role']): Command =>
  async (server, text) => {
    const target = parseLoginTarget(text);
    const user = target && (await findUser(server, target));
    if (!user) {
      throw new Error(
        `Nobody signs in with "${text}". They have to register first.`,
      );
    }
    await server.doc('users', user.id).update({ role });
    return `${user.displayName} is now a ${role}.`;
  };

export const COMMANDS: Partial<Record<string, Command>> = {
  grant: settingRole('moderator'),
  revoke: settingRole('user'),

  'phone-numbers': async (server, state) => {
    if (state !== 'open' && state !== 'closed') {
      throw new Error('Say "open" or "closed".');
    }
    await server
      .doc('settings', MARKET_SETTINGS_ID)
      .set({ phoneNumbersClosed: state === 'closed' });
    return `The phone-number category is ${state}.`;
  },

  packages: async server => {
    const stored = await readAll(server.source, QUERIES.boostPackages());
    const missing = BOOST_TIERS.filter(
      tier => !stored.some(pack => pack.tier === tier),
    );
    await Promise.all(
      missing.map(tier =>
        server.doc('boostPackages', tier).create(STANDARD_PACKAGES[tier]),
      ),
    );
    return `Added ${missing.length} boost packages.`;
  },

  providers: async ({ providers }) =>
    `Missing on the server: ${missingFrom(providers).join(', ') || 'none'}.`,

  reindex: async server => {
    await forEach(server, QUERIES.allListings(), ({ id }) =>
      transact(server, work => amendListing(work, id, {})),
    );
    await reindexRequests(server);
    return 'Every search card was rebuilt, and every request’s topics.';
  },
};
