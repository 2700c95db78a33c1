import {expect} from '@playwright/test';

export async function setStorageItem(page, key, value) {
  await page.evaluate(entry => localStorage.setItem(...entry), [key, value]);
}

export async function listStorageKeys(page) {
  return page.evaluate(() => Object.keys(localStorage));
}

export async function pressSignIn(page) {
  await page.getByRole('button', {name: 'Sign in with Apple'}).click();
}

/** From Sign-in, signs in with the test login and waits for the Create tab. */
export async function signInAs(page, login) {
  await setStorageItem(page, 'dev:login', login);
  await pressSignIn(page);
  await expect(
    page.getByRole('tab', {name: 'Create', selected: true}),
  ).toBeVisible();
}

export async function signOut(page) {
  await page.getByRole('tab', {name: 'Account'}).click();
  await page.getByRole('button', {name: 'Sign out'}).click();
  await page.getByRole('button', {name: 'Yes, sign out'}).click();
  await expect(page.getByRole('heading', {name: /Say it with/})).toBeVisible();
}

/** From the Account tab, opens the deletion sheet and returns it. */
export async function openDeletionSheet(page) {
  await page.getByRole('button', {name: 'Delete account'}).click();
  return page.getByRole('dialog', {name: 'Delete your account?'});
}

export async function confirmDeletion(sheet) {
  await sheet.getByLabel('Type DELETE to confirm').fill('DELETE');
  await sheet.getByRole('button', {name: 'Delete my account'}).click();
}

/** `eventName` is an event of dev/browser/push.js. */
export async function emitNotice(page, eventName, songId) {
  await page.evaluate(
    ([type, detail]) => window.dispatchEvent(new CustomEvent(type, {detail})),
    [eventName, {songId, versionNumber: 1}],
  );
}
