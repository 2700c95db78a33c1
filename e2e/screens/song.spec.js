import {SONG_REQUEST} from '../support/Account';
import {expectAudioToAdvance} from '../support/audio';
import checkScreen from '../support/checkScreen';
import {expect, test} from '../support/fixtures';
import holdRequests from '../support/holdRequests';
import {getButton} from '../support/locators';
import setOffline from '../support/setOffline';
import {
  chooseSongOption,
  closeSheet,
  createShareUrl,
  getSongRow,
  openSong,
} from '../support/songs';

const {title} = SONG_REQUEST;
const LONG_TITLE =
  'For the Woman Who Planted Every Rose along Harrowgate Street';

test.beforeEach(({account}) => account.buyProduct('pack_5'));

test('a song in each stage of being made', async ({page, account, openApp}) => {
  await account.setGenerationScript({pauseAt: 'queued'});
  await account.createSong();
  await openApp('Library');
  await openSong(page, title);

  for (const [status, name] of [
    ['queued', 'Queued'],
    ['writing_lyrics', 'Writing the lyrics'],
    ['generating', 'Making the music'],
  ]) {
    await account.setGenerationScript({pauseAt: status});
    await expect(page.getByRole('progressbar', {name})).toBeVisible();
    await checkScreen(page, `song-${status}`);
  }

  await account.setGenerationScript({shouldFail: true});
  await expect(getButton(page, 'Try again')).toBeVisible();
  await checkScreen(page, 'song-failed');
});

test('a ready song and its lyrics', async ({page, account, openApp}) => {
  await account.createReadySong();
  await openApp('Library');
  await openSong(page, title);
  const lines = page.getByTestId('lyrics').getByRole('button');
  await expect(lines.first()).toBeVisible();
  await checkScreen(page, 'song-ready');

  await getButton(page, 'Skip 10 seconds').click();
  await expectAudioToAdvance(page);
  await checkScreen(page, 'song-playing');

  await getButton(page, 'Show all lyrics').click();
  await page.getByRole('switch', {name: 'Sing along'}).check();
  await checkScreen(page, 'song-lyrics');
});

test("a song's option sheets", async ({page, account, openApp}) => {
  await account.createReadySong({
    approvedLyrics:
      'Maya, you taught me how to ride\nAlways running by my side\nThirty candles burning bright',
  });
  await openApp('Library');
  await openSong(page, title);

  await getButton(page, 'Song options').click();
  await expect(getButton(page, 'Delete')).toBeVisible();
  await checkScreen(page, 'song-options');
  await closeSheet(page);

  for (const [option, name, screenName] of [
    ['New version', 'Make version 2?', 'song-new-version'],
    ['Report a problem', 'Report a problem', 'song-report'],
    ['Delete', 'Delete this song?', 'song-delete'],
  ]) {
    await chooseSongOption(page, option);
    await expect(page.getByRole('dialog', {name})).toBeVisible();
    await checkScreen(page, screenName);
    await closeSheet(page);
  }
});

test('the download and share sheets', async ({page, account, openApp}) => {
  await createShareUrl(account, await account.createReadySong());
  await openApp('Library');
  await openSong(page, title);

  await getButton(page, 'Download').click();
  await expect(getButton(page, 'Download song')).toBeVisible();
  await checkScreen(page, 'song-download');

  await holdRequests(page, '/songs/**/download?variant=instrumental');
  await getButton(page, 'Download song').click();
  await getButton(page, 'Download instrumental').click();
  await expect(page.getByText('On this phone')).toBeVisible();
  await checkScreen(page, 'song-downloading');
  await closeSheet(page);

  await getButton(page, 'Share').click();
  const revokeRow = page.getByRole('button', {name: 'Turn off sent links'});
  await expect(revokeRow).toBeVisible();
  await checkScreen(page, 'song-share');

  await revokeRow.click();
  await expect(revokeRow).toBeHidden();
  await checkScreen(page, 'song-revoke');
});

test('a long memorial with three versions', async ({
  page,
  account,
  openApp,
}) => {
  const song = await account.createReadySong({
    title: LONG_TITLE,
    occasion: 'memorial',
    recipientName: 'Great-Grandmother Wilhelmina Featherston',
    mood: 'calm',
  });
  await account.sendRequest('POST', `/songs/${song.id}/versions`);
  await account.sendRequest('POST', `/songs/${song.id}/versions`);
  await account.waitForStatus(song, 'ready');
  await openApp('Library');
  await openSong(page, LONG_TITLE);
  await expect(page.getByTestId('lyrics')).toBeVisible();
  await checkScreen(page, 'song-memorial');

  await getButton(page, 'Play').click();
  await expectAudioToAdvance(page);
  await setOffline(page, true);
  await page.getByRole('tab', {name: 'Version 1'}).click();
  await expect(page.getByText("This version isn't downloaded")).toBeVisible();
  await checkScreen(page, 'song-offline');
});

test('a song that was deleted on another device', async ({
  page,
  account,
  openApp,
}) => {
  const song = await account.createReadySong();
  await openApp('Library');
  await expect(getSongRow(page, title)).toBeVisible();
  await account.sendRequest('DELETE', `/songs/${song.id}`);

  await getSongRow(page, title).click();

  await expect(page.getByText('This song is gone')).toBeVisible();
  await checkScreen(page, 'song-deleted');
});
