import {SONG_REQUEST} from '../support/Account';
import {API_URL} from '../support/addresses';
import {
  advanceToReview,
  continueDraft,
  createSong,
  fillStory,
} from '../support/creation';
import {expect, test} from '../support/fixtures';
import {getField} from '../support/locators';
import {
  confirmDeletion,
  emitNotice,
  listStorageKeys,
  openDeletionSheet,
  signInAs,
  signOut,
} from '../support/session';
import setOffline from '../support/setOffline';

test('a 401 returns to Sign-in, and the draft is still there afterwards', async ({
  page,
  account,
  openApp,
}) => {
  await openApp();
  await fillStory(page, {name: 'Maya'});

  await setOffline(page, true);
  await account.sendRequest('POST', '/auth/signout');
  await setOffline(page, false);
  await expect(page.getByText(/Your session has expired/)).toBeVisible();
  await signInAs(page, account.login);
  await continueDraft(page);

  await expect(getField(page, 'What do you call them?')).toHaveValue('Maya');
});

test('an offline sign-out revokes the token once the phone reconnects', async ({
  page,
  account,
  openApp,
}) => {
  await openApp();
  await setOffline(page, true);
  await signOut(page);
  await page.reload();

  const revocation = page.waitForResponse(`${API_URL}/auth/signout`);
  await setOffline(page, false);
  await revocation;

  await expect(account.sendRequest('GET', '/me')).rejects.toThrow('401');
});

test("the next account sees none of the last account's songs", async ({
  page,
  account,
  openApp,
}) => {
  await account.buyProduct('pack_5');
  await account.createReadySong();
  await openApp('Library');
  await expect(page.getByText(SONG_REQUEST.title)).toBeVisible();
  await signOut(page);
  await page.route(`${API_URL}/songs*`, route => route.abort());

  await signInAs(page, `${account.login}-next`);
  await page.getByRole('tab', {name: 'Library'}).click();

  await expect(page.getByRole('button', {name: 'Retry'})).toBeVisible();
  await expect(page.getByText(SONG_REQUEST.title)).toHaveCount(0);
});

test('a deletion whose reply is lost ends on Sign-in', async ({
  page,
  openApp,
}) => {
  await openApp('Account');
  await page.route(`${API_URL}/me`, async route => {
    if (route.request().method() !== 'DELETE') {
      return route.fallback();
    }
    await route.fetch();
    return route.abort('connectionreset');
  });

  await confirmDeletion(await openDeletionSheet(page));

  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
});

test('the first song asks for the notification permission and registers the phone', async ({
  page,
  account,
  openApp,
}) => {
  await account.buyProduct('pack_5');
  await account.setGenerationScript();
  await openApp();
  await fillStory(page);
  await advanceToReview(page);
  expect(await listStorageKeys(page)).not.toContain('dev:pushPermission');

  const registration = page.waitForResponse(`${API_URL}/me/devices`);
  await createSong(page);

  expect((await registration).status()).toBe(204);
});

test('a tapped ready notice opens its song', async ({
  page,
  account,
  openApp,
}) => {
  await account.buyProduct('pack_5');
  const song = await account.createReadySong();
  await openApp('Account');

  await emitNotice(page, 'dev:noticeTap', song.id);

  await expect(page.getByRole('heading', {name: song.title})).toBeVisible();
});
