import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

const RIVERSIDE_POST = /^Left twenty minutes earlier/;
const FEED_URL = /\/posts(\?.*)?$/;

test('feed', async ({ page, phone, strings: { common, community } }) => {
  await phone.openSignedIn('/community');
  await expect(phone.getText(RIVERSIDE_POST)).toBeVisible();
  await captureScreen(page, 'community-feed');
  await captureScreen(page, 'community-feed-full', { isFullHeight: true });

  await page.route(FEED_URL, () => {});
  await page.getByRole('radio', { name: community.topics.transit }).click();
  await captureScreen(page, 'community-feed-loading');

  await page.route(FEED_URL, (route) => route.fulfill({ json: { items: [], nextCursor: null } }));
  await page.getByRole('radio', { name: community.topics.eco }).click();
  await expect(phone.getText(community.feed.emptyTitle)).toBeVisible();
  await captureScreen(page, 'community-feed-empty');

  await phone.setOnline(false);
  await page.getByRole('radio', { name: community.feed.allTopics }).click();
  await expect(phone.getText(common.offline)).toBeVisible();
  await captureScreen(page, 'community-feed-offline');
});

test('editor', async ({ page, phone, strings: { community } }) => {
  const { editor } = community;
  const publishLabel = new RegExp(`^${editor.publish}`);
  await phone.openSignedIn('/posts/new');
  await expect(phone.getText(editor.allowance(3))).toBeVisible();
  await captureScreen(page, 'community-editor-empty');

  await page
    .getByRole('textbox', { name: editor.bodyLabel })
    .fill('Took the long way home along the river. 강변 야경이 정말 좋았어요.');
  await phone.pressButton(editor.sources.library);
  await phone.pressButton(editor.sources.camera);
  await captureScreen(page, 'community-editor-photos');

  await page.evaluate(() =>
    gilmoaDevTools.services.photoPicker.permissions.set({ camera: false, library: true }),
  );
  await phone.pressButton(editor.sources.camera);
  await phone.setOnline(false);
  await phone.pressButton(publishLabel);
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'community-editor-failed', { isFullHeight: true });

  await phone.setOnline(true);
  await page.route(FEED_URL, () => {});
  await phone.pressButton(publishLabel);
  await captureScreen(page, 'community-editor-uploading');
});

test('post, moderation and blocked users', async ({ page, phone, strings }) => {
  const { actions, blocks, comments, post, report } = strings.community;
  const pressRow = (title: string) => phone.getText(title).click();
  const waitForSheet = (name: string) =>
    page.getByRole('button', { name, exact: true }).click({ trial: true });
  await phone.openSignedIn('/community');
  await phone.getText(RIVERSIDE_POST).click();
  await phone.pressButton(post.like(6));
  await expect(phone.getText(comments.postAuthor)).toBeVisible();
  await captureScreen(page, 'community-post');
  const postUrl = page.url();

  await phone.pressButton(post.photo(1, 2));
  await expect(phone.getText('1 / 2')).toBeVisible();
  await captureScreen(page, 'community-photo-viewer');
  await phone.pressButton(strings.common.close);

  await page.getByRole('textbox', { name: comments.label }).fill('Great view! '.repeat(43));
  await captureScreen(page, 'community-comment-too-long');

  await page.getByRole('textbox', { name: comments.label }).fill('Adding this to my route!');
  await phone.pressButton(comments.send);
  await phone.pressButton(actions.comment.delete);
  await waitForSheet(strings.common.cancel);
  await captureScreen(page, 'community-delete');
  await phone.pressButton(strings.common.cancel);

  await phone.pressButton(actions.post.menu);
  await waitForSheet(strings.common.close);
  await captureScreen(page, 'community-menu');
  await pressRow(actions.post.report);
  await pressRow(report.reasons.spam);
  await captureScreen(page, 'community-report');
  await phone.pressButton(report.send);

  await phone.pressButton(actions.post.menu);
  await pressRow(actions.blockMember('Haneul'));
  await waitForSheet(actions.block);
  await captureScreen(page, 'community-block');
  await phone.pressButton(actions.block);
  await expect(page).toHaveURL(/\/community$/);

  await phone.open(postUrl);
  await expect(phone.getText(post.unavailableTitle)).toBeVisible();
  await captureScreen(page, 'community-post-unavailable');

  await phone.open('/settings/blocked');
  await expect(phone.getText('Haneul')).toBeVisible();
  await captureScreen(page, 'community-blocked-users');
  await phone.pressButton(blocks.unblockMember('Haneul'));
  await expect(phone.getText(blocks.emptyTitle)).toBeVisible();
  await captureScreen(page, 'community-blocked-users-empty');
});
