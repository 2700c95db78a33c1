import {advanceToReview, fillStory} from '../support/creation';
import {expect, test} from '../support/fixtures';
import {getButton} from '../support/locators';
import setOffline from '../support/setOffline';
import {getSongRow, waitUntilCached} from '../support/songs';

test('acceptance check 10: offline, the Library lists cached songs and Create explains', async ({
  page,
  account,
  openApp,
}) => {
  await account.buyProduct('pack_5');
  const song = await account.createReadySong();
  await openApp();
  await waitUntilCached(page, account, song.title);
  await setOffline(page, true);
  await page.reload();

  await page.getByRole('tab', {name: 'Library'}).click();
  await expect(getSongRow(page, song.title)).toBeVisible();

  await page.getByRole('tab', {name: 'Create'}).click();
  await fillStory(page);
  await advanceToReview(page);
  await expect(page.getByRole('status')).toContainText("You're offline");
  await expect(getButton(page, 'Create')).toBeDisabled();
});
