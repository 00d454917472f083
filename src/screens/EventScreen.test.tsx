import { act, screen, userEvent } from '@testing-library/react-native';

import { createDefaultApiServer, Refusal } from '../../test/apiServer';
import { buildEvent } from '../../test/apiServer/routes/events';
import { advanceTime, renderApp } from '../../test/renderApp';

function renderEvent(url, overrides = {}) {
  const server = createDefaultApiServer();
  let event = buildEvent(overrides);
  server.handle('get', '/events', () => ({ items: [event], nextCursor: null }));
  server.handle('get', '/events/{id}', () => event);
  server.handle('post', '/events/{id}/claim', () => (event = { ...event, status: 'claimed' }));
  return renderApp(url, { server });
}

it.each([
  [{}, '3 of 5 rides · ends Sunday'],
  [{ endAt: '2027-01-12T00:00:00+09:00' }, '3 of 5 rides · ends today'],
  [{ endAt: '2027-01-19T00:00:00+09:00' }, '3 of 5 rides · ends Jan 18'],
  [{ ruleKind: 'distance_km', progress: 4.9 }, '4 of 5 km · ends Sunday'],
  [{ status: 'claimable', progress: 5 }, 'Goal reached · claim by Jan 24'],
  [{ status: 'upcoming', startAt: '2027-01-14T00:00:00+09:00' }, 'Starts Thursday'],
])('summarizes an event with %j', async (overrides, expectedCaption) => {
  await renderEvent('/events', overrides);

  expect(await screen.findByText(expectedCaption)).toBeVisible();
});

it('opens an event from its banner on Home', async () => {
  const { getPathname } = await renderEvent('/');

  await userEvent.press(await screen.findByRole('button', { name: /^Transit week/ }));

  expect(getPathname()).toBe('/events/event-1');
});

it('shows no Events section on Home when every event has ended', async () => {
  await renderEvent('/', { status: 'ended' });

  await advanceTime(1_000);

  expect(screen.queryByText('Events')).toBeNull();
});

it('disables claiming before the goal is reached', async () => {
  await renderEvent('/events/event-1');

  expect(await screen.findByRole('button', { name: 'Claim 300 P' })).toBeDisabled();
});

it('claims the reward of a reached goal', async () => {
  await renderEvent('/events/event-1', { status: 'claimable', progress: 5 });

  await userEvent.press(await screen.findByRole('button', { name: 'Claim 300 P' }));

  expect(await screen.findByText('Claimed')).toBeVisible();
});

it('shows why a claim was refused', async () => {
  const { server } = await renderEvent('/events/event-1', { status: 'claimable', progress: 5 });
  server.refuse('post', '/events/{id}/claim', new Refusal(409, 'event_ended', 'It has ended.'));

  await userEvent.press(await screen.findByRole('button', { name: 'Claim 300 P' }));

  expect(await screen.findByText('It has ended.')).toBeOnTheScreen();
});

it('opens a listed event while offline', async () => {
  const { services } = await renderEvent('/events');
  const card = await screen.findByRole('button', { name: /^Transit week/ });
  await act(() => services.connectivity.setOnline(false));

  await userEvent.press(card);

  expect(await screen.findByText('Take 5 transit rides')).toBeVisible();
});

it('links from the list to the opt-in for event news', async () => {
  const { getPathname } = await renderEvent('/events');

  await userEvent.press(await screen.findByText('Get alerts for new events'));

  expect(getPathname()).toBe('/settings/notifications');
});
