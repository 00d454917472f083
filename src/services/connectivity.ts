import type { Unsubscribe } from '../utils/createEmitter';

export interface Connectivity {
  isOnline(): boolean;
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}
