import { connectSocket } from '../../api/socket';
import type { Schemas } from '../../api/types';
import { createEmitter } from '../../utils/createEmitter';
import { MINUTE_MS } from '../../utils/time';
import type { Permissions } from '../permissions';
import type { PushChannel, PushMessage } from '../pushChannel';
import type { Transport } from '../transport';

/** The server sends every unread alert when the socket connects and after each new one. */
export function createSocketPushChannel(
  transport: Pick<Transport, 'openWebSocket'>,
  permissions: Pick<Permissions, 'getSnapshot'>,
): PushChannel {
  const messages = createEmitter<PushMessage>();
  let closeSocket: (() => void) | null = null;
  let registrationNumber = 0;

  function unregister(): void {
    registrationNumber++;
    closeSocket?.();
    closeSocket = null;
  }

  return {
    async register(credentials) {
      unregister();
      const ownNumber = registrationNumber;
      const { notifications } = await permissions.getSnapshot();
      if (notifications.status !== 'granted') return 'denied';
      // A later call of `register` or `unregister` can run while the permission is read.
      if (ownNumber === registrationNumber) {
        closeSocket = connectSocket<Schemas['AlertList']>(transport, {
          path: '/notifications/socket',
          credentials,
          maxReconnectDelayMs: MINUTE_MS,
          onMessage: ({ items }) => items.forEach(messages.emit),
        });
      }
      return 'registered';
    },
    onMessage: messages.subscribe,
    unregister,
  };
}
