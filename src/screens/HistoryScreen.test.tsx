import { screen, userEvent } from '@testing-library/react-native';

import { createDefaultApiServer } from '../../test/apiServer';
import { buildPointEntry } from '../../test/apiServer/routes/rewards';
import { renderApp } from '../../test/renderApp';

function renderHistory(items) {
  const server = createDefaultApiServer();
  server.handle('get', '/ledger', () => ({ items, nextCursor: null }));
  return renderApp('/history', { server });
}

it('shows the empty state without entries', async () => {
  await renderHistory([]);

  expect(await screen.findByText('No points yet')).toBeVisible();
});

it('starts a new day at midnight in Seoul', async () => {
  await renderHistory([
    buildPointEntry({ id: 'entry-2', createdAt: '2027-01-10T15:00:00Z' }),
    buildPointEntry({ id: 'entry-1', createdAt: '2027-01-10T14:59:59Z' }),
  ]);

  expect(await screen.findByText('Today')).toBeVisible();
  expect(screen.getByText('Yesterday')).toBeVisible();
});

it('lists a trip before its bonus', async () => {
  await renderHistory([
    buildPointEntry({ id: 'entry-2', kind: 'gradeBonus', reason: 'bonus', amount: 9 }),
    buildPointEntry({ id: 'entry-1', amount: 18 }),
  ]);

  expect((await screen.findAllByText(/^\+/))[0]).toHaveTextContent('+18 P');
});

it.each([
  ['gradeBonus', 'bonus', 'Grade bonus', '/trips/source-1'],
  ['comment', 'community', 'Comment', '/posts/source-1'],
  ['eventReward', 'event', 'Event reward', '/events/source-1'],
  ['quizPrize', 'quiz', 'Quiz prize', '/quiz'],
  ['inviterBonus', 'invite', 'A friend joined', '/invite'],
  ['redemptionRefund', 'reversal', 'Refund', '/coupons'],
  ['tripReversal', 'reversal', 'Trip deleted', '/history'],
])('words a %s entry and opens its source, if any', async (kind, reason, title, expectedPath) => {
  const { getPathname } = await renderHistory([
    buildPointEntry({ kind, reason, refId: 'source-1' }),
  ]);

  await userEvent.press(await screen.findByText(title));

  expect(getPathname()).toBe(expectedPath);
});

it('requests only debits under Deducted', async () => {
  const { server } = await renderHistory([]);

  await userEvent.press(await screen.findByRole('radio', { name: 'Deducted' }));

  expect(server.listRequests('get', '/ledger').at(-1).query.direction).toBe('debit');
});
