import {advanceToReview, createSong, fillStory} from '../support/creation';
import {expectCredits} from '../support/credits';
import {expect, test} from '../support/fixtures';
import {getButton} from '../support/locators';
import {getSongRow} from '../support/songs';

const CREATOR_MONTHLY_CREDITS = 12;

test('acceptance check 5: a song spends a plan credit first and is listed as queued', async ({
  page,
  account,
  openApp,
}) => {
  await account.buyProduct('creator');
  for (let index = 0; index < CREATOR_MONTHLY_CREDITS - 2; index += 1) {
    await account.createReadySong();
  }
  await account.buyProduct('pack_5');
  await account.setGenerationScript({pauseAt: 'queued'});
  await openApp('Credits');
  await expectCredits(page, {plan: 2, pack: 5});

  await page.getByRole('tab', {name: 'Create'}).click();
  await fillStory(page);
  await advanceToReview(page);
  const song = await createSong(page);
  await expect(page.getByRole('progressbar', {name: 'Queued'})).toBeVisible();
  await getButton(page, 'Back').click();

  await page.getByRole('tab', {name: 'Library'}).click();
  await expect(getSongRow(page, song.title)).toContainText('Queued');
  await page.getByRole('tab', {name: 'Credits'}).click();
  await expectCredits(page, {plan: 1, pack: 5});
});
