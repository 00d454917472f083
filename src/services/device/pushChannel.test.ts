import { createApiServer } from '../../../test/apiServer/createApiServer';
import { buildMessage } from '../../../test/apiServer/routes/notifications';
import { createSocketPushChannel } from './pushChannel';

const REGISTRATION = { token: 'secret', language: 'en' };
const CLOSED = 3;

function createChannel(status = 'granted') {
  const { transport, sockets } = createApiServer();
  const permissions = { getSnapshot: async () => ({ notifications: { status } }) };
  return { sockets, channel: createSocketPushChannel(transport, permissions) };
}

it.each(['denied', 'undetermined'])(
  'opens no socket while the permission is %s',
  async (status) => {
    const { channel, sockets } = createChannel(status);

    expect(await channel.register(REGISTRATION)).toBe('denied');
    expect(sockets).toEqual([]);
  },
);

it('delivers each message of an alert list', async () => {
  const { channel, sockets } = createChannel();
  const receivedIds = [];
  channel.onMessage(({ id }) => receivedIds.push(id));
  await channel.register(REGISTRATION);

  sockets[0].deliver({ items: [buildMessage({ id: 'a' }), buildMessage({ id: 'b' })] });

  expect(receivedIds).toEqual(['a', 'b']);
});

it('closes the socket of an earlier registration', async () => {
  const { channel, sockets } = createChannel();
  await channel.register(REGISTRATION);

  await channel.register(REGISTRATION);

  expect(sockets.map(({ readyState }) => readyState === CLOSED)).toEqual([true, false]);
});

it('opens no socket when unregistered during the permission check', async () => {
  const { channel, sockets } = createChannel();

  const registration = channel.register(REGISTRATION);
  channel.unregister();
  await registration;

  expect(sockets).toEqual([]);
});
