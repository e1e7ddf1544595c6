import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { showSaveFailure } from './toastStore';

const STORAGE_VERSION = 1;

export class StoreHydrationError extends Error {
  constructor(
    private readonly storageKey: string,
    cause: unknown,
  ) {
    super(`cannot read the persisted store: storageKey=${storageKey}`, { cause });
  }

  /** Lets the store start from its defaults, and keeps the unreadable value under another key. */
  async archiveStoredValue(): Promise<void> {
    const storedValue = await AsyncStorage.getItem(this.storageKey);
    await AsyncStorage.setItem(`${this.storageKey}.unreadable`, storedValue ?? '');
    await AsyncStorage.removeItem(this.storageKey);
  }
}

interface PersistedStore<State> {
  useStore: UseBoundStore<StoreApi<State>>;
  hydrateStore: () => Promise<void>;
  /** Applies the change at once, and rejects if it cannot be written. */
  saveState: (change: Partial<State>) => Promise<void>;
  /** Applies the change at once, and tells the learner if it cannot be written. */
  updateState: (change: Partial<State>) => void;
}

/** `schema` validates the stored state and must give every field a default. */
export function createPersistedStore<State extends object>(
  storageKey: string,
  schema: v.GenericSchema<unknown, State>,
): PersistedStore<State> {
  let hydrationFailure: unknown;

  const useStore = create<State>()(
    persist(() => v.parse(schema, {}), {
      name: storageKey,
      version: STORAGE_VERSION,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
      // Without this function, zustand discards a state of another version.
      migrate: (_state, version) => {
        throw new Error(`unsupported version: version=${version}, expected=${STORAGE_VERSION}`);
      },
      merge: (storedState) => v.parse(schema, storedState ?? {}),
      onRehydrateStorage: () => (_state, error) => {
        hydrationFailure = error;
      },
    }),
  );

  async function hydrateStore(): Promise<void> {
    await useStore.persist.rehydrate();
    if (!useStore.persist.hasHydrated())
      throw new StoreHydrationError(storageKey, hydrationFailure);
  }

  async function saveState(change: Partial<State>): Promise<void> {
    // A write before hydration would replace the stored state with the defaults.
    if (!useStore.persist.hasHydrated()) {
      throw new Error(`store is not hydrated: storageKey=${storageKey}`);
    }
    await useStore.setState(change);
  }

  function updateState(change: Partial<State>): void {
    saveState(change).catch(showSaveFailure);
  }

  return { useStore, hydrateStore, saveState, updateState };
}
