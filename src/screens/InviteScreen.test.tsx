import { screen, userEvent } from '@testing-library/react-native';

import { createDefaultApiServer } from '../../test/apiServer';
import { buildInviteOverview } from '../../test/apiServer/routes/invites';
import { renderApp } from '../../test/renderApp';

async function renderWithFriend(bonusPoints) {
  const friend = { id: '1', nickname: 'Yuna', bonusPoints, joinedAt: '2027-01-04T00:00:00Z' };
  const server = createDefaultApiServer();
  server.handle('get', '/invites', () =>
    buildInviteOverview({ items: [friend], friendCount: 1, earnedPoints: bonusPoints }),
  );
  await renderApp('/invite', { server });
}

it('shows the code and an empty friend list', async () => {
  await renderApp('/invite');

  expect(await screen.findByText('K7MQ2XPA')).toBeVisible();
  expect(screen.getByText('No friends have joined yet')).toBeVisible();
});

it('confirms that the code was copied', async () => {
  await renderApp('/invite');

  await userEvent.press(await screen.findByRole('button', { name: 'Copy invite code' }));

  expect(await screen.findByText('Invite code copied')).toBeVisible();
});

it('shares the code with a link', async () => {
  const { services } = await renderApp('/invite');

  await userEvent.press(await screen.findByRole('button', { name: 'Share invite' }));

  expect(services.shareSheet.sharedTexts).toEqual([
    'Gilmoa turns every drive and ride into points. Sign up with my invite code K7MQ2XPA and we both get 1,000 P.\ngilmoa://join?code=K7MQ2XPA',
  ]);
});

it('lists a friend with the bonus', async () => {
  await renderWithFriend(1000);

  expect(await screen.findByText('Yuna')).toBeVisible();
  expect(screen.getByText('+1,000 P')).toBeVisible();
});

it('says when a friend earned no bonus', async () => {
  await renderWithFriend(0);

  expect(await screen.findByText('No bonus')).toBeVisible();
});
