import {API_URL} from '../support/addresses';
import checkScreen from '../support/checkScreen';
import {expect, test} from '../support/fixtures';
import {pressSignIn, setStorageItem} from '../support/session';

const SESSION_URL = `${API_URL}/auth/session`;

test('Sign-in: at launch, cancelled and refused by the provider', async ({
  page,
}) => {
  await page.goto('/');
  await expect(page.getByRole('heading', {name: /Say it with/})).toBeVisible();
  await checkScreen(page, 'sign-in');

  await setStorageItem(page, 'dev:signInResult', 'cancel');
  await pressSignIn(page);
  await expect(page.getByText('Sign-in was cancelled.')).toBeVisible();
  await checkScreen(page, 'sign-in-cancelled');

  await setStorageItem(page, 'dev:signInResult', 'fail');
  await pressSignIn(page);
  await expect(page.getByRole('alert')).toContainText('with Apple');
  await checkScreen(page, 'sign-in-provider-error');
});

test('Sign-in: waiting, then the timeout', async ({page}) => {
  await page.route(SESSION_URL, () => {});
  await page.goto('/');

  await pressSignIn(page);
  await expect(page.getByText('Signing you in…')).toBeVisible();
  await checkScreen(page, 'sign-in-waiting');

  await expect(page.getByRole('alert')).toContainText('taking too long');
  await checkScreen(page, 'sign-in-timeout');
});

test('Sign-in: unreachable, then Retry opens Create', async ({page}) => {
  await page.route(SESSION_URL, route => route.abort(), {times: 1});
  await page.goto('/');

  await pressSignIn(page);
  await expect(page.getByRole('alert')).toContainText("can't reach Keepsong");
  await checkScreen(page, 'sign-in-unreachable');

  await page.getByRole('button', {name: 'Retry'}).click();
  await expect(
    page.getByRole('tab', {name: 'Create', selected: true}),
  ).toBeVisible();
});

test('Sign-in: session expired', async ({page, account, openApp}) => {
  await openApp();
  await account.sendRequest('POST', '/auth/signout');

  await page.reload();

  await expect(page.getByText(/Your session has expired/)).toBeVisible();
  await checkScreen(page, 'sign-in-expired');
});
