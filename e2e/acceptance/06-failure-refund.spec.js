import {expectCredits, getLedgerRows} from '../support/credits';
import {expect, test} from '../support/fixtures';
import {getButton} from '../support/locators';
import {getSongRow, openSong} from '../support/songs';

test('acceptance check 6: a failed song returns its credit', async ({
  page,
  account,
  openApp,
}) => {
  await account.buyProduct('pack_5');
  await account.setGenerationScript({pauseAt: 'generating'});
  const song = await account.createSong();
  await openApp('Library');
  await expect(getButton(page, 'Balance: 4 credits')).toBeVisible();
  await openSong(page, song.title);
  await expect(
    page.getByRole('progressbar', {name: 'Making the music'}),
  ).toBeVisible();

  await account.setGenerationScript({shouldFail: true});

  await expect(page.getByText("This one didn't finish")).toBeVisible();
  await expect(page.getByText('Your credit is back')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getSongRow(page, song.title)).toContainText('credit returned');
  await getButton(page, 'Balance: 5 credits').click();
  await expectCredits(page, {plan: 0, pack: 5});
  await expect(
    getLedgerRows(page, "Refund: song didn't finish", '+1'),
  ).toHaveCount(1);
});
