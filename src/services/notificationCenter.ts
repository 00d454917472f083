import type { Unsubscribe } from '../utils/createEmitter';
import type { PushMessage } from './pushChannel';

export interface NotificationTap {
  target: PushMessage['target'];
  /** Absent for a local reminder, which has no inbox entry. */
  messageId?: string;
}

/** The system's list of notifications. */
export interface NotificationCenter {
  /** `channelName` labels the message's group in the Android notification settings. */
  show(message: PushMessage, channelName: string): Promise<void>;
  /** Removes the message with `messageId`, or every message of `show` if it is omitted. */
  dismiss(messageId?: string): Promise<void>;
  /** A tap that launched the app, or that no handler received, is reported on subscription. */
  onTap(handler: (tap: NotificationTap) => void): Unsubscribe;
}
