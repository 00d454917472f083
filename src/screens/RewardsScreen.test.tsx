import { act, screen, userEvent } from '@testing-library/react-native';

import { createDefaultApiServer, Refusal } from '../../test/apiServer';
import { buildUser } from '../../test/apiServer/routes/auth';
import { buildCatalogItem, buildCoupon } from '../../test/apiServer/routes/rewards';
import { advanceTime, renderApp } from '../../test/renderApp';
import { NetworkError } from '../api/errors';

const CATALOG = [
  buildCatalogItem(),
  buildCatalogItem({ id: 'item-2', title: 'Car wash', costPoints: 5000, stock: 3 }),
  buildCatalogItem({ id: 'item-3', title: 'Phone mount', costPoints: 12000, kind: 'product' }),
  buildCatalogItem({ id: 'item-4', title: 'Popcorn', costPoints: 100, stock: 0 }),
];

async function renderRewards() {
  const server = createDefaultApiServer();
  server.handle('get', '/me', () => buildUser({ pointsBalance: 5000 }));
  server.handle('get', '/rewards', () => ({ items: CATALOG, nextCursor: null }));
  const app = await renderApp('/rewards', { server });
  await screen.findByText('Iced americano');
  return app;
}

const pressButton = async (name) => userEvent.press(await screen.findByRole('button', { name }));

async function redeemAmericano() {
  await pressButton(/^Iced americano/);
  await pressButton('Redeem for 3,000 P');
}

it.each([
  ['low stock', 'Car wash, Gureumgil Coffee, 5,000 P, 3 left'],
  ['the points still needed', 'Phone mount, Gureumgil Coffee, 12,000 P, 7,000 to go'],
  ['a sold-out item', 'Popcorn, Gureumgil Coffee, 100 P, Sold out'],
])('shows %s in the catalog', async (_, name) => {
  await renderRewards();

  expect(screen.getByRole('button', { name })).toBeVisible();
});

it.each([
  ['Products', ['Phone mount']],
  ['I can afford', ['Iced americano', 'Car wash']],
])('filters the catalog by %s', async (name, expectedTitles) => {
  await renderRewards();

  await userEvent.press(screen.getByRole('radio', { name }));

  const titles = CATALOG.map(({ title }) => title).filter((title) => screen.queryByText(title));
  expect(titles).toEqual(expectedTitles);
});

it('shows the barcode after a confirmed redemption', async () => {
  await renderRewards();

  await redeemAmericano();

  expect(await screen.findByLabelText('Barcode for 001234567890')).toBeOnTheScreen();
});

it.each([
  [/^Phone mount/, 'You need 7,000 P more.'],
  [/^Popcorn/, 'This reward is sold out. Check back later.'],
])('disables redeeming %s and gives the reason', async (name, reason) => {
  await renderRewards();

  await pressButton(name);

  expect(screen.getByRole('button', { name: /^Redeem for/ })).toBeDisabled();
  expect(screen.getByText(reason)).toBeOnTheScreen();
});

it('shows no success notice for a redemption without a code', async () => {
  const { server } = await renderRewards();
  server.handle('post', '/redemptions', ({ body }) =>
    buildCoupon({ id: body.id, state: 'failed', code: null }),
  );

  await redeemAmericano();

  expect(await screen.findByText('Issuing failed')).toBeOnTheScreen();
  expect(screen.queryByText('Saved to My coupons')).toBeNull();
});

it('queues no redemption while offline', async () => {
  const { server, services } = await renderRewards();
  await act(() => services.connectivity.setOnline(false));

  await redeemAmericano();
  expect(screen.getByText('Redeeming needs a connection.')).toBeOnTheScreen();
  await act(() => services.connectivity.setOnline(true));
  await advanceTime(10_000);

  expect(server.listRequests('post', '/redemptions')).toEqual([]);
});

it('asks again at the new cost after the cost changed', async () => {
  const { server } = await renderRewards();
  server.refuse('post', '/redemptions', new Refusal(409, 'cost_changed', 'The price changed.'));
  server.handle('get', '/rewards', () => ({
    items: [buildCatalogItem({ costPoints: 3500 })],
    nextCursor: null,
  }));

  await redeemAmericano();

  expect(await screen.findByRole('button', { name: 'Redeem for 3,500 P' })).toBeEnabled();
  expect(screen.getByText('The price changed.')).toBeOnTheScreen();
});

it('repeats the id of an unconfirmed redemption after the sheet was closed', async () => {
  const { server } = await renderRewards();
  server.handle('post', '/redemptions', () => Promise.reject(new NetworkError('timeout')));
  await redeemAmericano();
  await advanceTime(5_000);
  await pressButton('Close');
  server.handle('post', '/redemptions', ({ body }) => buildCoupon({ id: body.id }));

  await redeemAmericano();

  const ids = server.listRequests('post', '/redemptions').map(({ body }) => body.id);
  expect(ids).toEqual(Array(4).fill(ids[0]));
});

it('sends a new id for a second redemption of the same item', async () => {
  const { server } = await renderRewards();
  await redeemAmericano();
  await pressButton('Done');

  await redeemAmericano();

  const ids = server.listRequests('post', '/redemptions').map(({ body }) => body.id);
  expect(new Set(ids).size).toBe(2);
});

it('sends a new id once the coupon of a lost response has been listed and used', async () => {
  const { server, runtime } = await renderRewards();
  let activeCoupons = [];
  server.handle('get', '/redemptions', () => ({ items: activeCoupons, nextCursor: null }));
  server.handle('post', '/redemptions', ({ body }) => {
    activeCoupons = [buildCoupon({ id: body.id })];
    return Promise.reject(new NetworkError('timeout'));
  });
  await redeemAmericano();
  await advanceTime(5_000);
  await pressButton('Done');
  activeCoupons = [];
  await act(() => runtime.queryClient.invalidateQueries());
  await advanceTime(0);

  await redeemAmericano();

  const ids = server.listRequests('post', '/redemptions').map(({ body }) => body.id);
  expect(new Set(ids).size).toBe(2);
});

it('keeps a new code readable when the connection is lost right after redeeming', async () => {
  const { server, services } = await renderRewards();
  server.handle('post', '/redemptions', async ({ body }) => {
    await services.connectivity.setOnline(false);
    return buildCoupon({ id: body.id });
  });
  await redeemAmericano();
  await pressButton('Done');

  await pressButton('My coupons · 1');
  await pressButton(/^Iced americano, Ready to use/);

  expect(screen.getByText('0012 3456 7890')).toBeOnTheScreen();
});

it('tells a user who can afford nothing how to earn', async () => {
  await renderApp('/rewards');

  await pressButton(/Earn 1 P for every km/);

  expect(await screen.findByText('1 P per km, up to 100 P a day')).toBeVisible();
});

it('omits the earning card once a reward is affordable', async () => {
  await renderRewards();

  expect(screen.queryByText('Earn 1 P for every km')).toBeNull();
});

it.each([
  [/Drive gently/, '/grade'],
  [/Invite a friend/, '/invite'],
  [/Win the daily quiz/, '/quiz'],
  [/Join an event/, '/events'],
  [/Post and comment/, '/community'],
])('opens the way to earn %s', async (name, expectedPathname) => {
  const { getPathname } = await renderRewards();
  await pressButton('How to earn points');

  await pressButton(name);

  expect(getPathname()).toBe(expectedPathname);
});
