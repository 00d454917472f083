import { act, screen, userEvent } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import { router } from 'expo-router';

import { createDefaultApiServer } from '../../test/apiServer';
import { buildCoupon } from '../../test/apiServer/routes/rewards';
import { advanceTime, renderApp } from '../../test/renderApp';

function renderCoupons({ active = [], past = [], permissions }, url = '/coupons') {
  const server = createDefaultApiServer();
  server.handle('get', '/redemptions', ({ query }) => ({
    items: query.isActive ? active : past,
    nextCursor: null,
  }));
  return renderApp(url, { server, permissions });
}

async function openCoupon() {
  await userEvent.press(await screen.findByRole('button', { name: /^Iced americano/ }));
}

it('shows the empty state without coupons', async () => {
  await renderCoupons({});

  expect(await screen.findByText('No coupons to use')).toBeVisible();
});

it.each([
  ['pending', /hasn't sent your code yet.*by Jan 12.*9:30.AM, you get 3,000 P back/],
  ['failed', /trying again automatically.*by Jan 12.*9:30.AM, you get 3,000 P back/],
])('says when a %s coupon will be refunded', async (state, expectedText) => {
  await renderCoupons({ active: [buildCoupon({ state, code: null })] });

  await openCoupon();

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('lists a refunded coupon under Past', async () => {
  await renderCoupons({ past: [buildCoupon({ state: 'refunded', code: null })] });

  await userEvent.press(await screen.findByRole('radio', { name: 'Past' }));

  expect(await screen.findByRole('button', { name: /^Iced americano, Refunded/ })).toBeVisible();
});

it('opens the coupon that the link names', async () => {
  await renderCoupons({ past: [buildCoupon({ isUsed: true })] }, '/coupons?id=coupon-1');

  expect(await screen.findByText('0012 3456 7890')).toBeOnTheScreen();
});

it('opens a linked coupon while the list is already showing', async () => {
  await renderCoupons({ active: [buildCoupon()] });

  act(() => router.navigate('/coupons?id=coupon-1'));

  expect(await screen.findByText('0012 3456 7890')).toBeOnTheScreen();
});

it('closes a linked coupon', async () => {
  await renderCoupons({ active: [buildCoupon()] }, '/coupons?id=coupon-1');
  await screen.findByText('0012 3456 7890');
  await advanceTime(1_000);

  await userEvent.press(await screen.findByRole('button', { name: 'Close' }));
  await advanceTime(1_000);

  expect(screen.queryByText('0012 3456 7890')).toBeNull();
});

it('copies the code without the spaces that group it', async () => {
  const setString = jest.spyOn(Clipboard, 'setStringAsync').mockResolvedValue(true);
  await renderCoupons({ active: [buildCoupon()] });
  await openCoupon();

  await userEvent.press(screen.getByRole('button', { name: 'Copy code' }));

  expect(setString).toHaveBeenCalledWith('001234567890');
});

it('marks a coupon as used', async () => {
  const { server } = await renderCoupons({ active: [buildCoupon()] });
  await openCoupon();

  await userEvent.press(screen.getByRole('button', { name: 'Mark as used' }));

  expect(server.listRequests('patch', '/redemptions/{id}')).toMatchObject([
    { path: { id: 'coupon-1' }, body: { isUsed: true } },
  ]);
});

it('says where a coupon went after it was marked as used', async () => {
  await renderCoupons({ active: [buildCoupon()] });
  await openCoupon();

  await userEvent.press(screen.getByRole('button', { name: 'Mark as used' }));

  expect(await screen.findByText('Moved to “Past”')).toBeOnTheScreen();
});

it('labels the barcode of a used coupon', async () => {
  await renderCoupons({ past: [buildCoupon({ isUsed: true })] }, '/coupons?id=coupon-1');

  expect(await screen.findByText('You marked this coupon as used')).toBeOnTheScreen();
});

it('offers notifications while a code is on its way', async () => {
  await renderCoupons({
    active: [buildCoupon({ state: 'pending', code: null })],
    permissions: { notifications: { status: 'undetermined', canAskAgain: true } },
  });

  await openCoupon();

  expect(screen.getByText('Hear when your code arrives.')).toBeOnTheScreen();
});
