import type { InitialState } from '@react-navigation/native';
import type { ErrorCode } from '../../../domain/calls/errors';
import type { Category } from '../../../domain/listing/category';
import type { Draft } from '../../../domain/listing/draft';
import type { Locale } from '../../../domain/locale';
import type { Millis } from '../../../domain/time';
import { type Store, storeAt, userKey } from './store';

// Everything that the app keeps on the phone, apart from the cache of server data.

export interface Launch {
  /** Null follows the phone's language. */
  locale: Locale | null;
  /** Who was signed in, which Auth takes a round trip to confirm. */
  userId: string | null;
  installId: string | null;
  category: Category;
  /** The open screens, kept across the restart that a change of direction takes. */
  resume: InitialState | null;
}

export interface QueuedMessage {
  id: string;
  conversationId: string;
  text: string;
  /** The chat didn't exist yet when this was written. */
  opensChat: boolean;
  queuedAt: Millis;
  /** Set once the server has refused it for good. */
  refusal: ErrorCode | null;
}

export interface StartedPayment {
  key: string;
  terms: string;
}

export interface RecentSearch {
  text: string;
  category: Category;
}

export type AlertChoice = 'unasked' | 'later' | 'granted' | 'denied';

export const launchStore = (): Store<Launch> =>
  storeAt<Launch>('launch', {
    locale: null,
    userId: null,
    installId: null,
    category: 'car',
    resume: null,
  });

/** The last boosted listing shown in each place on Home. */
export const turnsStore = (): Store<Record<string, string>> =>
  storeAt('turns', {});

const perUser =
  <Value>(name: string, initial: Value) =>
  (userId: string | null): Store<Value> =>
    storeAt(userKey(userId, name), initial);

export const draftsStore = perUser<Draft[]>('drafts', []);
export const outboxStore = perUser<QueuedMessage[]>('outbox', []);
/** Payments whose outcome the app hasn't seen yet, by what they are for. */
export const paymentsStore = perUser<Partial<Record<string, StartedPayment>>>(
  'payments',
  {},
);
export const recentSearchesStore = perUser<RecentSearch[]>(
  'recentSearches',
  [],
);
export const alertChoiceStore = perUser<AlertChoice>('alerts', 'unasked');
