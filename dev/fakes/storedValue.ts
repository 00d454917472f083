import AsyncStorage from '@react-native-async-storage/async-storage';

import { createEmitter, type Unsubscribe } from '../../src/utils/createEmitter';

/** State of a fake that survives a reload, as the state of a real device does. */
export interface StoredValue<Value> {
  /** Resolves once `get` returns the stored value instead of the default. */
  loading: Promise<void>;
  get(): Value;
  set(value: Value): Promise<void>;
  subscribe(listener: (value: Value) => void): Unsubscribe;
}

export function createStoredValue<Value>(key: string, defaultValue: Value): StoredValue<Value> {
  const storageKey = `gilmoa.dev.${key}`;
  const changes = createEmitter<Value>();
  let currentValue = defaultValue;
  let isSet = false;

  return {
    loading: AsyncStorage.getItem(storageKey).then((json) => {
      if (json === null || isSet) return;
      currentValue = JSON.parse(json);
      changes.emit(currentValue);
    }),
    get: () => currentValue,
    async set(value) {
      currentValue = value;
      isSet = true;
      changes.emit(value);
      await AsyncStorage.setItem(storageKey, JSON.stringify(value));
    },
    subscribe: changes.subscribe,
  };
}
