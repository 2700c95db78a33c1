import {SONG_REQUEST} from '../support/Account';
import {expectAudioToAdvance, getAudioPosition} from '../support/audio';
import {expect, test} from '../support/fixtures';
import {getButton} from '../support/locators';
import setOffline from '../support/setOffline';
import {chooseSongOption, downloadSong, openSong} from '../support/songs';

const {title} = SONG_REQUEST;

test.beforeEach(({account}) => account.buyProduct('pack_5'));

test('progress arrives over the WebSocket while polls fail', async ({
  page,
  account,
  openApp,
}) => {
  await account.setGenerationScript({pauseAt: 'queued'});
  const song = await account.createSong();
  await page.route(`**/songs/${song.id}`, route => route.abort());
  const subscription = new Promise(resolve =>
    page.on('websocket', socket => socket.on('framereceived', resolve)),
  );
  await openApp('Library');
  await subscription;

  await account.setGenerationScript({pauseAt: 'generating'});

  await expect(page.getByText(/Making the music · \d\d%/)).toBeVisible();
});

test('tapping the seek bar plays from that position', async ({
  page,
  account,
  openApp,
}) => {
  await account.createReadySong();
  await openApp('Library');
  await openSong(page, title);

  await page.getByTestId('seek-slider').click();

  await expect(getButton(page, 'Pause')).toBeVisible();
  await expect.poll(() => getAudioPosition(page)).toBeGreaterThan(85);
});

test('the lyrics scroll to the line being sung', async ({
  page,
  account,
  openApp,
}) => {
  await account.createReadySong();
  await openApp('Library');
  await openSong(page, title);
  await getButton(page, 'Show all lyrics').click();

  await page.getByTestId('seek-slider').click();

  await expect(page.getByTestId('sung-word').first()).toBeInViewport();
});

test('a download plays with its lyrics after an offline cold start with no cache', async ({
  page,
  account,
  openApp,
}) => {
  await account.createReadySong();
  await openApp('Library');
  await openSong(page, title);
  await downloadSong(page);
  await setOffline(page, true);
  await page.addInitScript(
    key => localStorage.removeItem(key),
    `account:${account.session.user.id}:queries`,
  );
  await page.reload();

  await page.getByRole('tab', {name: 'Library'}).click();
  await openSong(page, title);
  await getButton(page, 'Play').click();

  await expectAudioToAdvance(page);
  await expect(page.getByTestId('lyrics')).toContainText('Maya');
});

test('a shared file has the title that the song has now', async ({
  page,
  account,
  openApp,
}) => {
  await account.createReadySong();
  await openApp('Library');
  await openSong(page, title);
  await downloadSong(page);
  await chooseSongOption(page, 'Edit title and cover');
  await page.getByRole('textbox', {name: 'Title'}).fill("Zoë's Song");
  await getButton(page, 'Save').click();

  await getButton(page, 'Share').click();
  const download = page.waitForEvent('download');
  await page.getByRole('button', {name: 'Send the audio file'}).click();

  expect((await download).suggestedFilename()).toBe("Zoë's Song.m4a");
});

test('deleting a song empties the library', async ({
  page,
  account,
  openApp,
}) => {
  await account.createReadySong();
  await openApp('Library');
  await openSong(page, title);

  await chooseSongOption(page, 'Delete');
  await getButton(page, 'Delete song').click();

  await expect(page.getByText('No songs yet')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});
