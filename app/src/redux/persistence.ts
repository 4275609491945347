import {
  type Reducer,
  type Store,
  type UnknownAction,
  configureStore,
} from '@reduxjs/toolkit';
import {
  type MigrationManifest,
  createMigrate,
  persistReducer,
  persistStore,
} from 'redux-persist';
import type {KeyValueStorage} from 'src/services/types';
import {retryPause} from 'src/sync/job';
import type {ZodType} from 'zod';

const READ_ATTEMPTS = 4;

export type SliceEntry<State> = {
  reducer: Reducer<State>;
  /**
   * `own` outlives signing out and is never overwritten unread, a `cache` can be
   * had again, and `memory` is never stored.
   */
  keep: 'own' | 'cache' | 'memory';
  /** Stored state that does not fit is dropped rather than drawn. */
  schema?: ZodType;
  /** Keyed by the version that each step leads to. The first version is 1. */
  migrations?: MigrationManifest;
};

// eslint-disable-next-line @typescript-eslint/no-explicit-any -- reducers are invariant in their state
export type SliceEntries = Record<string, SliceEntry<any>>;

export type StateOf<Entries extends SliceEntries> = {
  [Name in keyof Entries]: ReturnType<Entries[Name]['reducer']>;
};

export type PersistedStore<State> = Store<State, UnknownAction> & {
  /** Resolves once every slice is read from storage. */
  loaded: Promise<void>;
  /** Writes pending changes. False if storage refused the named slice. */
  save(slice: keyof State): Promise<boolean>;
  /** Writes pending changes, then never touches storage again. */
  close(): Promise<void>;
};

const readPatiently = async (storage: KeyValueStorage, key: string) => {
  for (let failures = 0; ; failures++) {
    try {
      return await storage.getItem(key);
    } catch (error) {
      if (failures + 1 === READ_ATTEMPTS) throw error;
      await new Promise(resume => setTimeout(resume, retryPause(failures) / 4));
    }
  }
};

/** Each slice has its own key, so that a damaged one takes no other with it. */
export const createPersistedStore = <Entries extends SliceEntries>(
  entries: Entries,
  storage: KeyValueStorage,
  keyPrefix: string,
): PersistedStore<StateOf<Entries>> => {
  const refusedKeys = new Set<string>();
  const storageFor = ({keep}: SliceEntries[string]): KeyValueStorage => {
    let mayOverwrite = keep !== 'own';
    return {
      async getItem(key) {
        const stored = await readPatiently(storage, key);
        mayOverwrite = true;
        return stored;
      },
      async setItem(key, value) {
        const isWritten =
          mayOverwrite &&
          (await storage.setItem(key, value).then(
            () => true,
            () => false,
          ));
        if (isWritten) refusedKeys.delete(key);
        else refusedKeys.add(key);
      },
      removeItem: key => storage.removeItem(key),
    };
  };

  const persisted = (key: string, entry: SliceEntries[string]) => {
    const {reducer, schema, migrations = {}} = entry;
    const upgrade = createMigrate(migrations);
    return persistReducer(
      {
        key,
        keyPrefix,
        storage: storageFor(entry),
        version: Math.max(1, ...Object.keys(migrations).map(Number)),
        // The default gives up after 5 s and overwrites what it could not read.
        timeout: 0,
        migrate: async (stored, version) => {
          const state = await upgrade(stored, version);
          return state && schema?.safeParse(state).success === false
            ? undefined
            : state;
        },
      },
      reducer,
    );
  };

  const store = configureStore({
    reducer: Object.fromEntries(
      Object.entries(entries).map(([name, entry]) => [
        name,
        entry.keep === 'memory' ? entry.reducer : persisted(name, entry),
      ]),
    ),
    middleware: defaults =>
      defaults({serializableCheck: false, immutableCheck: false}),
    devTools: false,
  });

  let markLoaded = () => {};
  const loaded = new Promise<void>(resolve => {
    markLoaded = resolve;
  });
  const persistor = persistStore(store, null, markLoaded);

  return {
    ...(store as Store<StateOf<Entries>>),
    loaded,
    async save(slice) {
      await persistor.flush();
      return !refusedKeys.has(keyPrefix + String(slice));
    },
    async close() {
      const written = persistor.flush();
      persistor.pause();
      await written;
    },
  };
};
