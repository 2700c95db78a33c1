import {expectAudioToAdvance} from '../support/audio';
import checkScreen from '../support/checkScreen';
import {LONGEST_TITLE} from '../support/creation';
import {expect, test} from '../support/fixtures';
import holdRequests from '../support/holdRequests';
import {getButton} from '../support/locators';
import setOffline from '../support/setOffline';
import {downloadSong, getSongRow, openSong} from '../support/songs';

test('a library without songs', async ({page, openApp}) => {
  const abortRequests = await holdRequests(page, '/songs');
  await openApp('Library');
  await expect(page.getByRole('progressbar', {name: 'Loading'})).toBeVisible();
  await checkScreen(page, 'library-loading');

  abortRequests();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await checkScreen(page, 'library-error');

  await page.unrouteAll();
  await getButton(page, 'Retry').click();
  await expect(page.getByText('No songs yet')).toBeVisible();
  await checkScreen(page, 'library-empty');
});

test('a library with every kind of row', async ({page, account, openApp}) => {
  await account.buyProduct('pack_5');
  await account.setGenerationScript({shouldFail: true});
  await account.waitForStatus(
    await account.createSong({title: 'Rainy Sunday', occasion: 'free_idea'}),
    'failed',
  );
  await account.createReadySong({
    title: "Grandpa's Garden",
    occasion: 'memorial',
  });
  await account.createReadySong({
    title: 'Go On, Mateo',
    occasion: 'graduation',
  });
  await account.createReadySong();
  await account.setGenerationScript({pauseAt: 'generating'});
  await account.createSong({
    title: 'Ten Years, Same Kitchen',
    occasion: 'anniversary',
  });
  await openApp('Library');
  await openSong(page, 'Go On, Mateo');
  await downloadSong(page);
  await getButton(page, 'Back').click();
  await getButton(page, 'Play Maya at Thirty').click();
  await expectAudioToAdvance(page);
  await expect(getSongRow(page, 'Same Kitchen')).toContainText(
    'Making the music',
  );
  await checkScreen(page, 'library-songs');

  await page.getByRole('searchbox').fill('Wedding');
  await expect(page.getByText('No songs found')).toBeVisible();
  await checkScreen(page, 'library-no-results');

  await getButton(page, 'Show all songs').click();
  await setOffline(page, true);
  await expect(getButton(page, "Play Grandpa's Garden")).toBeDisabled();
  await checkScreen(page, 'library-offline');
});

test('a library that is loading its next page', async ({
  page,
  account,
  openApp,
}) => {
  await account.buyProduct('pack_5');
  const song = await account.createReadySong({title: LONGEST_TITLE});
  await page.route('**/songs', route =>
    route.fulfill({json: {items: [song], nextCursor: 'next'}}),
  );
  await holdRequests(page, '/songs?cursor=next');
  await openApp('Library');

  await expect(page.getByLabel('Loading more songs')).toBeVisible();
  await checkScreen(page, 'library-next-page');
});
