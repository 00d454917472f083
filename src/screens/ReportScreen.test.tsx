import { screen, userEvent } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createDefaultApiServer, Refusal } from '../../test/apiServer';
import { buildReport, NO_CARBON } from '../../test/apiServer/routes/reports';
import { renderApp } from '../../test/renderApp';

const LAST_WEEK_URL = '/report?range=week&startDate=2027-01-04';

const MIXED_WEEK = {
  current: {
    tripCount: 4,
    distanceKm: 100,
    distanceKmByMode: { car: 60, transit: 40, other: 0 },
    safetyScore: 98,
    ecoScore: 32,
    events: [{ type: 'hardBrake', count: 2, rate: 3.3 }],
    carbon: { ...NO_CARBON, co2G: 13_197, allByCarCo2G: 19_200, savedCo2G: 6_003 },
  },
  previous: { tripCount: 2, distanceKm: 88, safetyScore: 95, ecoScore: 41 },
  daysByDate: {
    '2027-01-04': { tripCount: 3, distanceKm: 58, safetyScore: 91, ecoScore: 54 },
    '2027-01-06': { tripCount: 1, distanceKm: 42, safetyScore: 100, ecoScore: 0 },
  },
};

const CAR_ONLY_WEEK = {
  current: {
    ...MIXED_WEEK.current,
    distanceKmByMode: { car: 100, transit: 0, other: 0 },
    ecoScore: 0,
    carbon: {
      ...NO_CARBON,
      co2G: 19_277,
      allByCarCo2G: 19_200,
      harshDrivingCo2G: 77,
      suggestion: { distanceKm: 20, savedCo2G: 3040, ecoScore: 16 },
    },
  },
};

function renderReport(url, overrides = MIXED_WEEK) {
  const server = createDefaultApiServer();
  server.handle('get', '/reports', ({ query }) => buildReport(query, overrides));
  return renderApp(url, { server });
}

async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

function getLastQuery(server) {
  return server.listRequests('get', '/reports').at(-1).query;
}

describe('Report', () => {
  it('shows the change against the previous period', async () => {
    await renderReport(LAST_WEEK_URL);

    expect(await screen.findByText('+12 km from the week before')).toBeVisible();
    expect(screen.getByLabelText('+3 from the week before')).toBeVisible();
    expect(screen.getByLabelText('−9 from the week before')).toBeVisible();
  });

  it.each([
    ['an ended week as a decrease', LAST_WEEK_URL, '−150 km from the week before'],
    ['the running week beside the previous total', '/report', '250 km the week before'],
  ])('shows the shorter distance of %s', async (_, url, expectedText) => {
    await renderReport(url, { ...MIXED_WEEK, previous: { tripCount: 9, distanceKm: 250 } });

    expect(await screen.findByText(expectedText)).toBeVisible();
  });

  it('describes a score chart without the days that have no score', async () => {
    await renderReport(LAST_WEEK_URL);

    expect(await screen.findByLabelText('Eco by day. Jan 4: 54, Jan 6: 0')).toBeVisible();
  });

  it("gives the lowest and highest day of a month's score chart", async () => {
    await renderReport('/report?range=month');

    expect(await screen.findByText('Low 0 · High 54')).toBeVisible();
  });

  it('shows the values of a tapped day', async () => {
    await renderReport(LAST_WEEK_URL);

    await pressButton('Mon, Jan 4');

    expect(screen.getByLabelText('Distance 58.0 km')).toBeVisible();
    expect(screen.getByLabelText('Safety 91')).toBeVisible();
  });

  it('shows a tapped score in its own card, without inserting the day details', async () => {
    await renderReport(LAST_WEEK_URL);
    await screen.findByText('Low 91 · High 100');
    const [, safetyColumn] = screen.getAllByLabelText('Mon, Jan 4', {
      includeHiddenElements: true,
    });

    await userEvent.press(safetyColumn);

    expect(screen.getByText('Mon, Jan 4 · 91')).toBeVisible();
    expect(screen.queryByLabelText('Distance 58.0 km')).toBeNull();
  });

  it('steps from the tapped day to a day without trips', async () => {
    await renderReport(LAST_WEEK_URL);
    await pressButton('Mon, Jan 4');

    await pressButton('Next day');

    expect(screen.getByText('No trips on this day')).toBeVisible();
  });

  it('names the year of a week in an earlier year', async () => {
    await renderReport('/report?range=week&startDate=2026-12-21');

    expect(await screen.findByText('Dec 21 – Dec 27, 2026')).toBeVisible();
  });

  it('cannot step past the current period', async () => {
    await renderReport('/report');

    expect(await screen.findByRole('button', { name: 'Next period' })).toBeDisabled();
  });

  it('requests the previous month', async () => {
    const { server } = await renderReport('/report');

    await userEvent.press(await screen.findByRole('radio', { name: 'Month' }));
    await pressButton('Previous period');

    expect(getLastQuery(server)).toEqual({
      range: 'month',
      startDate: '2026-12-01',
      endDate: '2026-12-31',
    });
  });

  it('requests a range picked across two months', async () => {
    const { server } = await renderReport('/report');
    await pressButton('Choose dates');

    await pressButton('Previous month');
    await pressButton('December 29, 2026');
    await pressButton('Next month');
    await pressButton('January 5, 2027');
    await pressButton('Show Dec 29 – Jan 5');

    expect(getLastQuery(server)).toEqual({
      range: 'custom',
      startDate: '2026-12-29',
      endDate: '2027-01-05',
    });
  });

  it('does not offer a future day in the picker', async () => {
    await renderReport('/report');

    await pressButton('Choose dates');

    expect(await screen.findByRole('button', { name: 'January 12, 2027' })).toBeDisabled();
  });

  it("keeps the calendar's English-only month announcement from screen readers", async () => {
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
    await renderReport('/report');
    await pressButton('Choose dates');

    await pressButton('Previous month');

    expect(announce).not.toHaveBeenCalledWith('December 2026');
  });

  it('leads from an empty period to the previous one', async () => {
    const { server } = await renderReport('/report', { previous: { tripCount: 2 } });

    await pressButton('See the week before');

    expect(getLastQuery(server).startDate).toBe('2027-01-04');
  });

  it("shows the server's message for a refused range", async () => {
    const server = createDefaultApiServer();
    server.refuse('get', '/reports', new Refusal(422, 'range_too_long', 'Up to 92 days.'));

    await renderApp('/report?range=custom&startDate=2026-01-01&endDate=2027-01-01', { server });

    expect(await screen.findByText('Up to 92 days.')).toBeVisible();
  });

  it('opens the carbon report of the same period', async () => {
    const { getPathname } = await renderReport(LAST_WEEK_URL);

    await userEvent.press(await screen.findByText('You saved 6.0 kg of CO₂'));

    expect(getPathname()).toBe('/report/carbon');
    expect(await screen.findByText('Jan 4 – Jan 10')).toBeVisible();
  });
});

describe('Carbon report', () => {
  it('tells a car-only user why the score is 0 and what raises it', async () => {
    await renderReport('/report/carbon', CAR_ONLY_WEEK);

    expect(await screen.findByRole('heading', { name: 'Why your eco score is 0' })).toBeVisible();
    expect(screen.getByLabelText('With the swap 16')).toBeVisible();
  });

  it('shows the grams that harsh driving added', async () => {
    await renderReport('/report/carbon', CAR_ONLY_WEEK);

    expect(await screen.findByRole('heading', { name: 'Harsh driving added 77 g' })).toBeVisible();
  });
});
