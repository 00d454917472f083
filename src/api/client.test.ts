import { AxiosError } from 'axios';

import { createApiClient } from './client';
import { NetworkError } from './errors';

const respondWithStatus =
  (status, data = {}) =>
  (config) =>
    Promise.reject(new AxiosError('Failed', undefined, config, null, { status, data }));
const respondWithTimeout = (config) =>
  Promise.reject(new AxiosError('Timeout', 'ETIMEDOUT', config));
const respondWithUser = async () => ({ status: 200, data: { nickname: 'Jiwoo' } });

function createClient(respond, { isOnline = true, getToken = async () => 'token-1' } = {}) {
  const httpAdapter = jest.fn(respond);
  const onTokenRefused = jest.fn();
  const api = createApiClient({
    transport: { apiUrl: 'http://api.test', httpAdapter },
    connectivity: { isOnline: () => isOnline },
    getToken,
    getLanguage: () => 'ko',
    onTokenRefused,
  });
  return { api, httpAdapter, onTokenRefused };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('sends the token and the language with a 15 s timeout', async () => {
  const { api, httpAdapter } = createClient(respondWithUser);

  await api.get('/me');

  expect(httpAdapter.mock.calls[0][0]).toMatchObject({
    timeout: 15_000,
    headers: { Authorization: 'Bearer token-1', 'Accept-Language': 'ko' },
  });
});

it('escapes path parameters', async () => {
  const { api, httpAdapter } = createClient(respondWithUser);

  await api.get('/trips/{id}', { path: { id: '../me?' } });

  expect(httpAdapter.mock.calls[0][0].url).toBe('/trips/..%2Fme%3F');
});

it('retries a timeout after 1 s and again after 2 s', async () => {
  const startMs = Date.now();
  const attemptTimesMs = [];
  const { api } = createClient((config) => {
    attemptTimesMs.push(Date.now() - startMs);
    return respondWithTimeout(config);
  });

  const result = api.get('/me').catch((error) => error);
  await jest.runAllTimersAsync();

  expect(await result).toBeInstanceOf(NetworkError);
  expect(attemptTimesMs).toEqual([0, 1000, 3000]);
});

it('returns the response of a retry after a 503', async () => {
  const { api, httpAdapter } = createClient(respondWithUser);
  httpAdapter.mockImplementationOnce(respondWithStatus(503));

  const result = api.get('/me');
  await jest.runAllTimersAsync();

  expect(await result).toEqual({ nickname: 'Jiwoo' });
});

it('rejects a 4xx with its code and message, without a retry', async () => {
  const { api, httpAdapter } = createClient(respondWithStatus(409, { code: 'a', message: 'B.' }));

  await expect(api.get('/me')).rejects.toMatchObject({ status: 409, code: 'a', userMessage: 'B.' });
  expect(httpAdapter).toHaveBeenCalledTimes(1);
});

it('reports the token that a 401 refused', async () => {
  const { api, onTokenRefused } = createClient(respondWithStatus(401));

  await api.get('/me').catch(() => {});

  expect(onTokenRefused).toHaveBeenCalledWith('token-1');
});

it('sends nothing while offline', async () => {
  const { api, httpAdapter } = createClient(respondWithUser, { isOnline: false });

  await expect(api.get('/me')).rejects.toBeInstanceOf(NetworkError);
  expect(httpAdapter).not.toHaveBeenCalled();
});

it('rejects a response that arrives after another sign-in', async () => {
  const getToken = jest.fn().mockResolvedValueOnce('token-1').mockResolvedValue('token-2');
  const { api } = createClient(respondWithUser, { getToken });

  await expect(api.get('/me')).rejects.toBeInstanceOf(NetworkError);
});

it('sends a retry with the token of the first attempt', async () => {
  const getToken = jest.fn().mockResolvedValueOnce('token-1').mockResolvedValue('token-2');
  const { api, httpAdapter } = createClient(respondWithTimeout, { getToken });

  api.get('/me').catch(() => {});
  await jest.runAllTimersAsync();

  expect(httpAdapter.mock.lastCall[0].headers.Authorization).toBe('Bearer token-1');
});
