import { create, type Method } from 'axios';

/** Calls the /dev routes, also while the fake connectivity is offline. */
export interface DevServer {
  request<Response>(method: Method, path: string, body?: unknown): Promise<Response>;
}

export function createDevServer(apiUrl: string): DevServer {
  const http = create({ baseURL: apiUrl });
  return { request: async (method, url, data) => (await http.request({ method, url, data })).data };
}
