import { captureScreen } from '../support/captureScreen';
import { QUESTION_ROWS, test, type OperatorConsole } from '../support/OperatorConsole';

// The console's Content-Security-Policy also blocks the scripts that wait for a stable frame.
test.use({ bypassCSP: true });

async function capturePage({ page }: OperatorConsole, name: string) {
  await page.waitForLoadState();
  const viewport = page.viewportSize();
  const height = await page.evaluate(() => document.documentElement.scrollHeight);
  await page.setViewportSize({ ...viewport, height });
  await captureScreen(page, `console-${name}`);
  await page.setViewportSize(viewport);
}

test('sign-in, lists and errors', async ({ operator }) => {
  await operator.open('');
  await operator.fillFields({ Username: 'operator', Password: 'wrong' });
  await operator.pressButton('Sign in');
  await capturePage(operator, 'sign-in');

  await operator.signIn();
  await capturePage(operator, 'overview');
  for (const path of [
    'quizzes',
    'events',
    'catalog',
    'announcements',
    'announcements/new',
    'moderation',
    'moderation/posts',
    'moderation/hidden/posts',
    'tickets',
    'traffic',
    'unknown',
  ]) {
    await operator.open(`/${path}`);
    await capturePage(operator, path.replaceAll('/', '-'));
  }
});

test('pages in a narrow window', async ({ operator }) => {
  await operator.page.setViewportSize({ width: 390, height: 844 });
  await operator.signIn();
  await capturePage(operator, 'narrow-overview');
  for (const path of ['catalog', 'moderation', 'events/new']) {
    await operator.open(`/${path}`);
    await capturePage(operator, `narrow-${path.replaceAll('/', '-')}`);
  }
  await operator.open('/catalog');
  await operator.followLink('Iced americano');
  await operator.chooseCsv(['0012345678', '0012345679']);
  await operator.pressButton('Import codes');
  await capturePage(operator, 'narrow-item');
});

test('editors and their refusals', async ({ operator, api }) => {
  await operator.signIn();
  await operator.open('/quizzes/new?date=2027-01-15');
  await operator.fillFields({ Theme: 'Ferries' });
  await operator.chooseCsv(QUESTION_ROWS);
  await operator.pressButton('Import questions');
  await operator.pressButton('Save quiz');
  await capturePage(operator, 'quiz');

  await operator.open('/events');
  await operator.page.getByRole('table').getByRole('link').first().click();
  await capturePage(operator, 'event');

  await operator.open('/catalog');
  await operator.followLink('Iced americano');
  await operator.chooseCsv(['code', '0012345678', '8.8E+12']);
  await operator.pressButton('Import codes');
  await capturePage(operator, 'item');

  await operator.open('/tickets?status=answered');
  await operator.followLink(/^My drive to work/);
  await capturePage(operator, 'ticket');

  await api.put('/dev/clock', { data: { now: '2027-01-14T13:00:00+09:00' } });
  await operator.open('');
  await operator.followLink(/^Today/);
  await capturePage(operator, 'quiz-locked');
});
