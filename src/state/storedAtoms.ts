import AsyncStorage from '@react-native-async-storage/async-storage';
import { atom, type createStore, type WritableAtom } from 'jotai';

export type Store = ReturnType<typeof createStore>;

/** `account` values are cleared at sign-out; `device` values are kept. */
export type StorageScope = 'device' | 'account';

const valuesAtomByScope = {
  device: atom<Record<string, unknown>>({}),
  account: atom<Record<string, unknown>>({}),
};

/** Creates an atom whose JSON value survives a restart. Reading it never suspends. */
export function createStoredAtom<Value>(
  scope: StorageScope,
  key: string,
  defaultValue: Value,
): WritableAtom<Value, [Value], void> {
  const valuesAtom = valuesAtomByScope[scope];
  return atom(
    (get) => (get(valuesAtom)[key] as Value | undefined) ?? defaultValue,
    (get, set, value) => set(valuesAtom, { ...get(valuesAtom), [key]: value }),
  );
}

/** Loads the values of `scope` into `store` and saves every later change. */
export async function restoreStoredAtoms(store: Store, scope: StorageScope): Promise<void> {
  const valuesAtom = valuesAtomByScope[scope];
  const storageKey = `gilmoa.${scope}`;
  try {
    const json = await AsyncStorage.getItem(storageKey);
    store.set(valuesAtom, JSON.parse(json ?? '{}'));
  } finally {
    // Also after a read error, or a sign-out would leave the account's values in storage.
    store.sub(valuesAtom, () => {
      AsyncStorage.setItem(storageKey, JSON.stringify(store.get(valuesAtom))).catch(console.error);
    });
  }
}

export function clearStoredAtoms(store: Store, scope: StorageScope): void {
  store.set(valuesAtomByScope[scope], {});
}
