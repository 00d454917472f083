import type { Connectivity } from '../../src/services/connectivity';
import type { Transport } from '../../src/services/transport';

/** Closes the sockets of `transport` while `connectivity` is offline, as airplane mode does. */
export function createDisconnectableTransport(
  transport: Transport,
  connectivity: Connectivity,
): Transport {
  return {
    ...transport,
    openWebSocket(path) {
      const socket = transport.openWebSocket(path);
      const closeIfOffline = () => {
        if (!connectivity.isOnline()) socket.close();
      };
      socket.addEventListener('open', closeIfOffline);
      socket.addEventListener('close', connectivity.subscribe(closeIfOffline));
      return socket;
    },
  };
}
