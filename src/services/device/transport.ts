import axios, { getAdapter } from 'axios';

import type { Transport } from '../transport';

export function createDeviceTransport(
  configuredUrl: string | undefined = process.env.EXPO_PUBLIC_API_URL,
): Transport {
  const apiUrl = (configuredUrl ?? '').trim().replace(/\/+$/, '');
  if (!/^https?:\/\/\S+$/.test(apiUrl)) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be the http(s) URL of the API server, got "${apiUrl}". See .env.example.`,
    );
  }

  return {
    apiUrl,
    httpAdapter: getAdapter(axios.defaults.adapter),
    openWebSocket: (path) => new WebSocket(apiUrl.replace(/^http/, 'ws') + path),
  };
}
