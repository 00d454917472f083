import type { Transport } from '../services/transport';
import { SECOND_MS } from '../utils/time';

const UNAUTHENTICATED_CLOSE_CODE = 4401;
const MIN_RECONNECT_DELAY_MS = SECOND_MS;

export interface SocketOptions<Message> {
  path: string;
  /** Sent as the first message of each connection, so that the token is never part of a URL. */
  credentials: { token: string; language: string };
  maxReconnectDelayMs: number;
  onMessage(message: Message): void;
  onDisconnect?(): void;
}

/**
 * Keeps an authenticated socket open, reconnecting with exponential backoff until the server
 * refuses the token. Returns a function that closes it.
 */
export function connectSocket<Message>(
  transport: Pick<Transport, 'openWebSocket'>,
  options: SocketOptions<Message>,
): () => void {
  let socket: WebSocket;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function scheduleReconnect(): void {
    const backoffMs = MIN_RECONNECT_DELAY_MS * 2 ** failureCount++;
    // The jitter spreads the reconnections of all phones after a server restart.
    const jitterFactor = 0.5 + Math.random() / 2;
    const delayMs = Math.min(backoffMs, options.maxReconnectDelayMs) * jitterFactor;
    reconnectTimer = setTimeout(openSocket, delayMs);
  }

  function openSocket(): void {
    socket = transport.openWebSocket(options.path);
    socket.onopen = () => socket.send(JSON.stringify(options.credentials));
    socket.onmessage = (event) => {
      failureCount = 0;
      options.onMessage(JSON.parse(event.data));
    };
    socket.onclose = (event) => {
      if (event.code !== UNAUTHENTICATED_CLOSE_CODE) scheduleReconnect();
      options.onDisconnect?.();
    };
  }

  openSocket();
  return () => {
    clearTimeout(reconnectTimer);
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  };
}
