import type { Schemas } from '../api/types';
import type { Unsubscribe } from '../utils/createEmitter';

export type PushMessage = Schemas['NotificationResponse'];

export interface PushRegistration {
  token: string;
  language: string;
}

/** Delivers the signed-in user's notifications. */
export interface PushChannel {
  /**
   * Replaces an earlier registration and delivers the messages that were missed. Without the
   * notification permission it resolves to `denied` and delivers nothing. It never prompts.
   */
  register(registration: PushRegistration): Promise<'registered' | 'denied'>;
  /** An unread message can be delivered more than once. */
  onMessage(handler: (message: PushMessage) => void): Unsubscribe;
  unregister(): void;
}
