import type { AxiosAdapter } from 'axios';

/** The connection to the API server. */
export interface Transport {
  /** Origin of the server without a trailing slash, for example `https://api.example.com`. */
  apiUrl: string;
  httpAdapter: AxiosAdapter;
  /** Opens a WebSocket to `path` on the server, for example `/notifications/socket`. */
  openWebSocket(path: string): WebSocket;
}
