import { screen, userEvent } from '@testing-library/react-native';

import { createDefaultApiServer } from '../../test/apiServer';
import { buildGradeDetails, buildStanding } from '../../test/apiServer/routes/reports';
import { renderApp } from '../../test/renderApp';

const GRADE_B = { grade: 'B', bonusPercent: 50, safetyScore: 88, qualifyingDistanceKm: 50 };

function renderGrade(standing, overrides = {}) {
  const server = createDefaultApiServer();
  const details = buildGradeDetails({ standing: buildStanding(standing), ...overrides });
  server.handle('get', '/grade', () => details);
  return renderApp('/grade', { server });
}

it('does not round the progress up to the first 50 km', async () => {
  await renderGrade({ safetyScore: 100, qualifyingDistanceKm: 49.96 });

  expect(await screen.findByText('49.9 / 50 km')).toBeVisible();
  expect(screen.getByText('Drive 1 km more to be graded')).toBeVisible();
});

it('explains grade D after 30 days without driving', async () => {
  await renderGrade({ qualifyingDistanceKm: 50 });

  expect(await screen.findByText(/No car trip in 30 days/)).toBeVisible();
});

it('names the costliest habit with the score and grade without it', async () => {
  await renderGrade(GRADE_B, {
    costliestHabit: { type: 'hardBrake', eventCount: 9, safetyScoreWithout: 96, gradeWithout: 'A' },
  });

  expect(await screen.findByRole('heading', { name: 'Hard braking · 9 times' })).toBeVisible();
  expect(screen.getByLabelText('Without it 96')).toBeVisible();
  expect(screen.getByText(/you would be grade A/)).toBeVisible();
});

it('shows no forecast for a habit that costs less than a point', async () => {
  await renderGrade(GRADE_B, {
    costliestHabit: { type: 'speeding', eventCount: 1, safetyScoreWithout: 88, gradeWithout: 'B' },
  });
  await screen.findByRole('heading', { name: 'Speeding · once' });

  expect(screen.queryByText('Without it')).toBeNull();
});

it('explains the eco score 0 of a car-only user', async () => {
  await renderGrade({ ...GRADE_B, ecoScore: 0 });

  expect(await screen.findByRole('heading', { name: 'Why your eco score is 0' })).toBeVisible();
});

it('lists the threshold and the bonus of a grade', async () => {
  await renderGrade(GRADE_B);

  expect(await screen.findByText('Safety 70 or more')).toBeVisible();
  expect(screen.getByText('+20% trip points')).toBeVisible();
});

it('switches the trend to the eco score', async () => {
  await renderGrade(GRADE_B, {
    trend: [
      { date: '2027-01-10', safetyScore: 90, ecoScore: 30 },
      { date: '2027-01-11', safetyScore: 88, ecoScore: 41 },
    ],
  });

  await userEvent.press(await screen.findByRole('radio', { name: 'Eco' }));

  expect(screen.getByLabelText('Eco by day. Jan 10: 30, Jan 11: 41')).toBeVisible();
});
