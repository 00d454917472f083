import type { Connectivity } from '../../src/services/connectivity';
import { createStoredValue } from './storedValue';

export interface FakeConnectivity extends Connectivity {
  setOnline(isOnline: boolean): Promise<void>;
}

export function createFakeConnectivity(): FakeConnectivity {
  const isOnline = createStoredValue('isOnline', true);
  return { isOnline: isOnline.get, subscribe: isOnline.subscribe, setOnline: isOnline.set };
}
