import {API_URL} from '../support/addresses';
import checkScreen from '../support/checkScreen';
import {expect, test} from '../support/fixtures';
import {
  confirmDeletion,
  emitNotice,
  openDeletionSheet,
  setStorageItem,
  signInAs,
} from '../support/session';
import setOffline from '../support/setOffline';

test('Account: profile, restore result and sign-out', async ({
  page,
  account,
  openApp,
}) => {
  await openApp('Account');
  await expect(page.getByText(account.session.user.email)).toBeVisible();
  await checkScreen(page, 'account');

  await page.getByRole('button', {name: 'Restore purchases'}).click();
  await expect(page.getByText(/nothing to restore/)).toBeVisible();
  await checkScreen(page, 'account-restore');

  await page.getByRole('button', {name: 'Sign out'}).click();
  await expect(page.getByRole('dialog', {name: 'Sign out?'})).toBeVisible();
  await checkScreen(page, 'account-sign-out');
});

test('Account: a long email and notifications denied', async ({page}) => {
  await page.goto('/');
  await setStorageItem(page, 'dev:pushPermission', 'denied');
  await signInAs(page, 'a.rather.long.address.that.needs.two.lines');
  await page.getByRole('tab', {name: 'Account'}).click();
  const explanation = page.getByText(/blocking Keepsong's notifications/);
  await expect(explanation).toBeVisible();
  await checkScreen(page, 'account-notifications-denied');

  await page.getByRole('button', {name: 'Open Settings'}).click();

  await expect(explanation).toBeHidden();
});

test('Account: server error and offline', async ({page, openApp}) => {
  await page.route(`${API_URL}/me`, route => route.abort());
  await openApp('Account');
  await expect(page.getByRole('button', {name: 'Retry'})).toBeVisible();
  await checkScreen(page, 'account-error');

  await setOffline(page, true);
  await expect(page.getByText(/Connect to change your account/)).toBeVisible();
  await checkScreen(page, 'account-offline');
});

test('Account: deletion warning, failure and result', async ({
  page,
  account,
  openApp,
}) => {
  await account.buyProduct('creator');
  await account.buyProduct('pack_5');
  await openApp('Account');
  const sheet = await openDeletionSheet(page);
  await expect(sheet).toContainText('Your subscription continues.');
  await checkScreen(page, 'account-delete');

  await setOffline(page, true);
  await confirmDeletion(sheet);
  await expect(sheet.getByRole('alert')).toContainText("can't reach Keepsong");
  await checkScreen(page, 'account-delete-failed');

  await setOffline(page, false);
  await confirmDeletion(sheet);
  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  await checkScreen(page, 'sign-in-deleted');
});

test('a ready notice while the app is open', async ({page, openApp}) => {
  await openApp();

  await emitNotice(page, 'dev:foregroundNotice', 'song-1');

  await expect(page.getByRole('button', {name: 'Listen'})).toBeVisible();
  await checkScreen(page, 'ready-notice');
});
