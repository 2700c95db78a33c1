import {expect, test} from '../support/fixtures';
import {
  confirmDeletion,
  listStorageKeys,
  openDeletionSheet,
  signInAs,
} from '../support/session';

test('acceptance check 12: deletion warns that the subscription continues, and removes the data', async ({
  page,
  request,
  account,
  openApp,
}) => {
  await account.buyProduct('creator');
  await account.buyProduct('pack_5');
  const song = await account.createReadySong();
  const link = await account.sendRequest('POST', `/songs/${song.id}/share`, {
    versionNumber: 1,
  });
  await openApp('Account');

  const sheet = await openDeletionSheet(page);
  await expect(sheet).toContainText('Your subscription continues.');
  await expect(sheet).toContainText('5 unused pack credits');
  await confirmDeletion(sheet);

  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  await expect(account.sendRequest('GET', '/me')).rejects.toThrow('401');
  expect((await request.get(link.url)).status()).toBe(410);

  await signInAs(page, account.login);
  await expect(page.getByLabel('Balance: 0 credits')).toBeVisible();
  await page.getByRole('tab', {name: 'Library'}).click();
  await expect(page.getByText('No songs yet')).toBeVisible();
  expect((await listStorageKeys(page)).join()).not.toContain(
    account.session.user.id,
  );
});
