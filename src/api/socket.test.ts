import { createApiServer } from '../../test/apiServer/createApiServer';
import { connectSocket } from './socket';

const CREDENTIALS = { token: 'secret', language: 'ko' };

function connectTestSocket() {
  const { transport, sockets } = createApiServer();
  const onMessage = jest.fn();
  const options = { path: '/socket', credentials: CREDENTIALS, maxReconnectDelayMs: 3_000 };
  return { sockets, onMessage, close: connectSocket(transport, { ...options, onMessage }) };
}

function measureReconnectDelayMs(sockets) {
  const startMs = Date.now();
  sockets.at(-1).close(1006);
  jest.runOnlyPendingTimers();
  return Date.now() - startMs;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0);
});
afterEach(() => jest.mocked(Math.random).mockRestore());

it('sends the credentials as the first message', () => {
  const { sockets } = connectTestSocket();

  sockets[0].accept();

  expect([sockets[0].path, sockets[0].sentMessages]).toEqual(['/socket', [CREDENTIALS]]);
});

it('doubles the reconnect delay up to the maximum', () => {
  const { sockets } = connectTestSocket();

  const delaysMs = [1, 2, 3, 4].map(() => measureReconnectDelayMs(sockets));

  expect(delaysMs).toEqual([500, 1_000, 1_500, 1_500]);
});

it('resets the reconnect delay after a message', () => {
  const { sockets } = connectTestSocket();
  measureReconnectDelayMs(sockets);

  sockets[1].deliver({});

  expect(measureReconnectDelayMs(sockets)).toBe(500);
});

it('does not reconnect after the token is refused', () => {
  const { sockets } = connectTestSocket();

  sockets[0].close(4401);
  jest.runAllTimers();

  expect(sockets).toHaveLength(1);
});

it('cancels a scheduled reconnect when closed', () => {
  const { sockets, close } = connectTestSocket();
  sockets[0].close(1006);

  close();
  jest.runAllTimers();

  expect(sockets).toHaveLength(1);
});

it('reports no message after it is closed', () => {
  const { sockets, close, onMessage } = connectTestSocket();

  close();
  sockets[0].deliver({});

  expect(onMessage).not.toHaveBeenCalled();
});
