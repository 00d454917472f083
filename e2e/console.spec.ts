import { expect } from './support/fixtures';
import { QUESTION_ROWS, test } from './support/OperatorConsole';

const RIVERSIDE_POST = /^Left twenty minutes earlier/;

test.beforeEach(({ operator }) => operator.signIn());

test('a quiz that an operator schedules appears in the lobby', async ({ operator, phone }) => {
  await operator.followLink('Quizzes');
  await operator.followLink('Schedule a quiz');
  await operator.fillFields({ Date: '2027-01-16', Theme: 'Ferries', 'Prize pool (P)': '7,000' });
  await operator.chooseCsv(QUESTION_ROWS);
  await operator.pressButton('Import questions');
  await operator.expectNotice('Questions imported.');
  await operator.pressButton('Save quiz');
  await operator.expectNotice('Quiz saved for Sat, Jan 16, 2027.');

  await phone.openSignedIn('/');
  await phone.setTime('2027-01-16T12:00:00+09:00');
  await phone.open('/quiz');

  await expect(phone.getText('Ferries')).toBeVisible();
});

test('an item that an operator adds is redeemed for its code', async ({ operator, phone }) => {
  await operator.followLink('Catalog');
  await operator.followLink('Add an item');
  await operator.fillFields({
    Title: 'Ferry ticket',
    Partner: 'River Line',
    Description: 'Show the barcode at the pier.',
    'Price (P)': '100',
  });
  await operator.pressButton('Save item');
  await operator.chooseCsv(['code', '0012345678901234']);
  await operator.pressButton('Import codes');
  await operator.expectNotice('1 code imported.');

  await phone.openSignedIn('/rewards');
  await phone.pressButton(/^Ferry ticket/);
  await phone.pressButton('Redeem for 100 P');

  await expect(phone.getText('0012 3456 7890 1234')).toBeVisible();
});

test('a post that an operator hides leaves the feed', async ({ operator, phone }) => {
  await operator.followLink('Moderation');
  await operator.followLink('Latest posts');
  const posts = operator.page.getByRole('article');
  await posts
    .filter({ has: operator.page.getByText(RIVERSIDE_POST) })
    .getByRole('button', { name: 'Hide post' })
    .click();
  await operator.expectNotice('Hidden.');
  const newestVisibleBody = await posts.first().locator('.prose').innerText();

  await phone.openSignedIn('/community');

  await expect(phone.getText(newestVisibleBody)).toBeVisible();
  await expect(phone.getText(RIVERSIDE_POST)).toHaveCount(0);
});

test("an operator's reply appears in the user's ticket", async ({ operator, phone, strings }) => {
  await operator.followLink('Support');
  await operator.followLink(/^지하철로 출근/);
  await operator.fillFields({ 'Your reply': 'Open the trip and choose Transit.' });
  await operator.pressButton('Send reply');
  await operator.expectNotice('Reply sent.');

  await phone.openSignedIn('/support/tickets', { phone: '010-3333-0003' });
  await phone.getText(strings.support.ticketStatuses.answered).click();

  await expect(phone.getText('Open the trip and choose Transit.').last()).toBeVisible();
});
