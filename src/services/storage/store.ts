import { createAsyncStorage } from '@react-native-async-storage/async-storage';

/** Raise it, with a tested migration in `load`, when a stored shape changes. */
const FORMAT_VERSION = 1;

export const storage = createAsyncStorage('baraha');

/** A value that outlasts a restart, and that screens can watch. */
export interface Store<Value> {
  /** Undefined until it has been read. */
  peek(): Value | undefined;
  read(): Promise<Value>;
  /** Watchers see the change at once. The promise settles when it is on disk. */
  update(change: (value: Value) => Value): Promise<void>;
  subscribe(listener: () => void): () => void;
}

const stores = new Map<string, Store<unknown>>();

const createStore = <Value>(key: string, initial: Value): Store<Value> => {
  const listeners = new Set<() => void>();
  let held: { value: Value } | undefined;
  let writing: Promise<unknown> = Promise.resolve();

  const hold = (value: Value): void => {
    held = { value };
    listeners.forEach(listener => listener());
  };
  const load = async (): Promise<void> => {
    const text = await storage.getItem(key);
    if (!held) {
      hold(text === null ? initial : JSON.parse(text).value);
    }
  };
  const read = async (): Promise<Value> =>
    held ? held.value : load().then(read);

  const update: Store<Value>['update'] = async change => {
    if (!held) {
      return load().then(() => update(change));
    }
    const value = change(held.value);
    hold(value);
    // A store that was forgotten at sign-out must not bring its data back.
    const written = writing.then(() =>
      stores.get(key)?.update === update
        ? storage.setItem(
            key,
            JSON.stringify({ version: FORMAT_VERSION, value }),
          )
        : undefined,
    );
    writing = written.catch(() => {});
    return written;
  };

  return {
    peek: () => held?.value,
    read,
    update,
    subscribe: listener => {
      listeners.add(listener);
      void read();
      return () => listeners.delete(listener);
    },
  };
};

export const storeAt = <Value>(key: string, initial: Value): Store<Value> => {
  const store =
    (stores.get(key) as Store<Value> | undefined) ?? createStore(key, initial);
  stores.set(key, store);
  return store;
};

export const userKey = (userId: string | null, name: string): string =>
  `${userId ? `user/${userId}` : 'guest'}/${name}`;

export const forgetUser = async (userId: string): Promise<void> => {
  const isTheirs = (key: string): boolean =>
    key.startsWith(userKey(userId, ''));
  [...stores.keys()].filter(isTheirs).forEach(key => stores.delete(key));
  await storage.removeMany((await storage.getAllKeys()).filter(isTheirs));
};
