import type { NotificationCenter, NotificationTap } from '../../src/services/notificationCenter';
import type { PushMessage } from '../../src/services/pushChannel';
import { createEmitter, type Unsubscribe } from '../../src/utils/createEmitter';

export interface FakeNotificationCenter extends NotificationCenter {
  /** Oldest first. The array keeps its identity until it changes. */
  getShownMessages(): PushMessage[];
  subscribe(listener: () => void): Unsubscribe;
  tapMessage(message: PushMessage): void;
}

export function createFakeNotificationCenter(): FakeNotificationCenter {
  const changes = createEmitter();
  let shownMessages: PushMessage[] = [];
  let tapHandler: ((tap: NotificationTap) => void) | null = null;
  let unhandledTap: NotificationTap | null = null;

  function setShownMessages(messages: PushMessage[]): void {
    shownMessages = messages;
    changes.emit();
  }

  function reportTap(): void {
    if (!tapHandler || !unhandledTap) return;
    tapHandler(unhandledTap);
    unhandledTap = null;
  }

  return {
    getShownMessages: () => shownMessages,
    subscribe: changes.subscribe,
    show: async (message) => setShownMessages([...shownMessages, message]),
    dismiss: async (messageId) =>
      setShownMessages(messageId ? shownMessages.filter(({ id }) => id !== messageId) : []),
    onTap(handler) {
      tapHandler = handler;
      reportTap();
      return () => {
        tapHandler = null;
      };
    },
    tapMessage({ id, target }) {
      unhandledTap = { target, messageId: id };
      reportTap();
    },
  };
}
