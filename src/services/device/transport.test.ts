import { createDeviceTransport } from './transport';

// React Native provides WebSocket as a global; the Jest environment does not.
globalThis.WebSocket = jest.fn();

it.each(['https://api.example.com', 'https://api.example.com/', ' https://api.example.com '])(
  'normalizes the API URL %j',
  (configuredUrl) => {
    expect(createDeviceTransport(configuredUrl).apiUrl).toBe('https://api.example.com');
  },
);

it.each(['', 'api.example.com', 'https://'])(
  'names EXPO_PUBLIC_API_URL when its value is %j',
  (configuredUrl) => {
    expect(() => createDeviceTransport(configuredUrl)).toThrow(
      'EXPO_PUBLIC_API_URL must be the http(s) URL of the API server',
    );
  },
);

it('resolves the default axios adapter to a function', () => {
  expect(createDeviceTransport('https://api.example.com').httpAdapter).toEqual(
    expect.any(Function),
  );
});

it.each([
  ['https://api.example.com', 'wss://api.example.com/notifications/socket'],
  ['http://api.example.com:8000', 'ws://api.example.com:8000/notifications/socket'],
])('opens the WebSocket of %s at %s', (apiUrl, expectedUrl) => {
  createDeviceTransport(apiUrl).openWebSocket('/notifications/socket');

  expect(WebSocket).toHaveBeenLastCalledWith(expectedUrl);
});
