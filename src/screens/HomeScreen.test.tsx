import { act, screen, userEvent } from '@testing-library/react-native';

import { createDefaultApiServer } from '../../test/apiServer';
import { buildHomeSummary, buildStanding } from '../../test/apiServer/routes/reports';
import { advanceTime, renderApp, TEST_NOW_MS } from '../../test/renderApp';
import { bufferTrip, buildPendingTrip } from '../../test/tracking/pendingTrips';

const TODAY = { earnedPoints: 72, basePoints: 36, bonusRemainingKm: 13.2 };
const GRADE_A = {
  grade: 'A',
  bonusPercent: 100,
  safetyScore: 93,
  ecoScore: 41,
  qualifyingDistanceKm: 50,
};
const LOCATION_DENIED = { location: { status: 'denied', canAskAgain: false } };

function renderHome(today = TODAY, options = {}) {
  const server = createDefaultApiServer();
  const overrides = { pointsBalance: 5240, standing: buildStanding(GRADE_A) };
  server.handle('get', '/home', () => buildHomeSummary(today, overrides));
  return renderApp('/', { server, ...options });
}

/** Renders Home from a cached summary while the request never ends. */
function renderFromCache(today) {
  const server = createDefaultApiServer();
  server.handle('get', '/home', () => new Promise(() => {}));
  const prepare = ({ queryClient }) =>
    queryClient.setQueryData(['home'], buildHomeSummary(today), { updatedAt: 1 });
  return renderApp('/', { server, prepare });
}

function renderWithPendingTrip(overrides = {}) {
  const server = createDefaultApiServer();
  server.refuse('post', '/trips/{id}/points');
  const prepare = (runtime) => bufferTrip(runtime, buildPendingTrip(overrides));
  return renderApp('/', { server, prepare });
}

/** Drives north at 36 km/h with one fix per second. */
async function simulateDrive(services, { durationS, startS = 0 }) {
  await act(async () => {
    for (let second = startS; second <= startS + durationS; second++) {
      jest.setSystemTime(TEST_NOW_MS + second * 1000);
      await services.locationSource.emitFix({
        timestampMs: Date.now(),
        lat: 37.5 + (second * 10) / 111_195,
        lon: 127,
        speedKmh: 36,
        accuracyM: 5,
        isMocked: false,
      });
    }
  });
}

/** Returns the texts that `action` re-rendered, each of which received a new props object. */
async function listRerenderedTexts(action) {
  const listTextProps = () => screen.getAllByText(/./).map((element) => element.props);
  const initialProps = new Set(listTextProps());
  await action();
  return listTextProps()
    .filter((props) => !initialProps.has(props))
    .map((props) => props.children);
}

it('greets the user and says that tracking is ready', async () => {
  await renderHome();

  expect(await screen.findByRole('heading', { name: 'Hi, Jiwoo' })).toBeVisible();
  expect(screen.getByText('Ready to track')).toBeVisible();
});

it("shows today's points with the progress to the bonus and the cap", async () => {
  await renderHome();

  expect(await screen.findByText('+72 P')).toBeVisible();
  expect(screen.getByText('14 km more today for a +20 P bonus')).toBeVisible();
  expect(screen.getByText('36 of 100 P daily base points')).toBeVisible();
});

it('says when the daily cap is reached', async () => {
  await renderHome({ ...TODAY, basePoints: 100 });

  expect(await screen.findByText("You reached today's 100 P of base points")).toBeVisible();
});

it.each([
  [/5,240 P/, '/rewards'],
  [/Grade A doubles your trip points/, '/grade'],
])('opens the screen of the card that says %s', async (text, expectedPathname) => {
  const { getPathname } = await renderHome();

  await userEvent.press(await screen.findByText(text));

  expect(getPathname()).toBe(expectedPathname);
});

it('renders from the cache without waiting for the network', async () => {
  await renderFromCache(TODAY);

  expect(await screen.findByText('+72 P')).toBeVisible();
});

it("does not show the cached points of yesterday as today's", async () => {
  await renderFromCache({ ...TODAY, date: '2027-01-10' });

  expect(await screen.findByText('50 km more today for a +20 P bonus')).toBeVisible();
  expect(screen.queryByText('+72 P')).toBeNull();
});

describe('when midnight passes while Home is open', () => {
  const nowMs = Date.parse('2027-01-11T23:59:50+09:00');

  it('loads the grade of the new day', async () => {
    const { server } = await renderHome(TODAY, { nowMs });
    await screen.findByLabelText('Grade A');
    server.handle('get', '/home', () => buildHomeSummary({ date: '2027-01-12' }));

    await advanceTime(11_000);

    expect(await screen.findByLabelText('Grade D')).toBeVisible();
  });

  it("resets today's points without a response from the server", async () => {
    const { server } = await renderHome(TODAY, { nowMs });
    await screen.findByText('+72 P');
    server.refuse('get', '/home');

    await advanceTime(11_000);

    expect(screen.getByText('0 P')).toBeVisible();
  });
});

it('offers a retry when the summary fails to load', async () => {
  const server = createDefaultApiServer();
  server.refuse('get', '/home');
  await renderApp('/', { server });
  const retryButton = await screen.findByRole('button', { name: 'Try again' });

  server.handle('get', '/home', () => buildHomeSummary(TODAY));
  await userEvent.press(retryButton);

  expect(await screen.findByText('+72 P')).toBeVisible();
});

it('does not say that tracking is ready while location is refused', async () => {
  await renderHome(TODAY, { permissions: LOCATION_DENIED });

  expect(await screen.findByText('Tracking off')).toBeVisible();
  expect(screen.queryByText('Ready to track')).toBeNull();
});

it('shows the distance and the running time of the trip in progress', async () => {
  const { services } = await renderHome();

  await simulateDrive(services, { durationS: 120 });
  await advanceTime(5_000);

  expect(screen.getByRole('heading', { name: 'Trip in progress' })).toBeVisible();
  expect(screen.getByText('1.2 km')).toBeVisible();
  expect(screen.getByText(/^2:0[56]$/)).toBeVisible();
});

it('says that a finished trip is waiting for its upload', async () => {
  await renderWithPendingTrip();

  expect(await screen.findByText('1 trip saved on this phone')).toBeVisible();
});

it('promises no points for a trip that the server refused', async () => {
  await renderWithPendingTrip({ refusalMessage: 'This trip is over the limit.' });
  await screen.findByText("Today's points");

  expect(screen.queryByText('Points arrive after the upload.')).toBeNull();
});

describe('the hint to the first trip', () => {
  const HINT = 'Just drive or ride transit';

  it('is shown to a new account', async () => {
    await renderApp('/');

    expect(await screen.findByText(HINT)).toBeVisible();
  });

  it.each([
    ['after a scored trip', () => renderHome()],
    ['while a trip waits for its upload', () => renderWithPendingTrip()],
    ['while tracking is off', () => renderApp('/', { permissions: LOCATION_DENIED })],
  ])('is hidden %s', async (_, render) => {
    await render();
    await screen.findByText("Today's points");

    expect(screen.queryByText(HINT)).toBeNull();
  });
});

it('re-renders only the trip card for location fixes', async () => {
  const { services } = await renderHome();
  await simulateDrive(services, { durationS: 120 });

  const texts = await listRerenderedTexts(() =>
    simulateDrive(services, { startS: 121, durationS: 9 }),
  );

  expect(texts).toEqual([
    'Trip in progress',
    'It ends by itself when you arrive.',
    'Distance',
    '1.3 km',
    'Time',
    expect.stringMatching(/^2:\d\d$/),
  ]);
});

it('re-renders only the trip timer and the quiz tile for a clock tick', async () => {
  const { services } = await renderHome();
  await simulateDrive(services, { durationS: 120 });
  await advanceTime(5_000);

  const texts = await listRerenderedTexts(() => advanceTime(1_000));

  expect(texts).toEqual([
    'Time',
    expect.stringMatching(/^2:\d\d$/),
    'Daily quiz',
    'Coming soon',
    'Live at 12:30',
  ]);
});
