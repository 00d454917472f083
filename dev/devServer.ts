import { create, type Method } from 'axios';

/** Calls the /dev routes, also while the fake connectivity is offline. */
export interface DevServer {
  request<Response>(
    method: Method,
    path: string,
    body?: unknown,
    token?: string,
  ): Promise<Response>;
}

export function createDevServer(apiUrl: string): DevServer {
  const http = create({ baseURL: apiUrl });
  return {
    request: async (method, url, data, token) => {
      const headers = token ? { Authorization: `Bearer ${token}` } : {};
      return (await http.request({ method, url, data, headers })).data;
    },
  };
}
