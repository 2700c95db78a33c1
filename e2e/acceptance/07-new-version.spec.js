import {expect, test} from '../support/fixtures';
import {getButton} from '../support/locators';
import {chooseSongOption, openSong} from '../support/songs';

const PACK_CREDITS = 5;

test('acceptance check 7: a new version gets a tab and spends the last credit', async ({
  page,
  account,
  openApp,
}) => {
  await account.buyProduct('pack_5');
  for (let number = 1; number < PACK_CREDITS; number += 1) {
    await account.createReadySong({title: `Song ${number}`});
  }
  await openApp('Library');
  await openSong(page, 'Song 1');

  await chooseSongOption(page, 'New version');
  await expect(page.getByText('Uses 1 credit, balance 1 → 0')).toBeVisible();
  await getButton(page, 'Use 1 credit').click();

  await expect(
    page.getByRole('tab', {name: 'Version 2', selected: true}),
  ).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Balance: 0 credits')).toBeVisible();
});
