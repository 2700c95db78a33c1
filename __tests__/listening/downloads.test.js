import AsyncStorage from '@react-native-async-storage/async-storage';
import {screen} from '@testing-library/react-native';
import {server} from '../support/mockServer';
import {
  pressControl,
  quitApp,
  renderApp,
  setOnline,
} from '../support/renderApp';
import {buildSong, getLoadedUrl, openSong, renderSong} from '../support/songs';

const DIRECTORY = 'accounts/user-1/downloads/song-1.1.song';

async function startDownload(variant = 'song') {
  await pressControl('button', 'Download');
  await pressControl('button', `Download ${variant}`);
}

function stallDownloads(files) {
  files.downloadFile.mockImplementation(({signal, onProgress}) => {
    onProgress?.(0.4);
    return new Promise((resolve, reject) =>
      signal.addEventListener('abort', reject),
    );
  });
}

/** Downloads `song`, then restarts offline with the query cache lost. */
async function restartWithOnlyDownload(song) {
  const services = await renderSong(song);
  await startDownload();
  await quitApp();
  await AsyncStorage.removeItem('account:user-1:queries');
  await setOnline(false);
  await renderApp(services);
  await pressControl('tab', 'Library');
  return services;
}

describe('a download', () => {
  test('saves the named m4a, the cover and the details under relative paths', async () => {
    const {files} = await renderSong();

    await startDownload();

    expect([...files.contents.keys()]).toEqual([
      `${DIRECTORY}/Maya at Thirty.m4a`,
      `${DIRECTORY}/cover.jpg`,
      `${DIRECTORY}/details.json`,
    ]);
  });

  test('of the instrumental requests that variant with the session token', async () => {
    const {files} = await renderSong();

    await startDownload('instrumental');

    expect(files.downloadFile).toHaveBeenCalledWith(
      expect.objectContaining({
        url: 'https://api.example.com/songs/song-1/versions/1/download?variant=instrumental',
        headers: {Authorization: 'Bearer session-token'},
      }),
    );
  });

  test('shows its progress', async () => {
    stallDownloads((await renderSong()).files);

    await startDownload();

    expect(screen.getByText('Downloading · 40%')).toBeOnTheScreen();
  });

  test('can be cancelled without an error', async () => {
    stallDownloads((await renderSong()).files);
    await startDownload();

    await pressControl('button', 'Cancel song download');

    expect(
      screen.getByRole('button', {name: 'Download song'}),
    ).toBeOnTheScreen();
    expect(screen.queryByText(/didn't finish/)).toBeNull();
  });

  test.each(['downloadFile', 'writeJson'])(
    'leaves nothing behind if %s fails',
    async method => {
      const {files} = await renderSong();
      files[method].mockRejectedValue(new Error('Interrupted'));

      await startDownload();

      expect(files.contents.size).toBe(0);
    },
  );

  test('that fails offers another try', async () => {
    const {files} = await renderSong();
    files.downloadFile.mockRejectedValue(new Error('Interrupted'));

    await startDownload();

    expect(
      screen.getByText("The download didn't finish. Try again."),
    ).toBeOnTheScreen();
    expect(
      screen.getByRole('button', {name: 'Download song'}),
    ).toBeOnTheScreen();
  });

  test('that a restart interrupts counts as not downloaded', async () => {
    stallDownloads((await renderSong()).files);
    await startDownload();
    await quitApp();

    await renderSong();

    expect(
      await screen.findByRole('button', {name: 'Download'}),
    ).toBeOnTheScreen();
  });

  test('is removed when its song turns out to be deleted', async () => {
    const {files} = await restartWithOnlyDownload();
    await openSong();
    server.onGet('/songs/song-1').reply(404, {code: 'not_found'});

    await setOnline(true);

    expect(await screen.findByText('This song is gone')).toBeOnTheScreen();
    expect(files.contents.size).toBe(0);
  });

  test('is cancelled when the session ends', async () => {
    const {files} = await renderSong();
    stallDownloads(files);
    await startDownload();
    server.onGet('/songs/song-1').reply(401, {code: 'unauthorized'});

    await pressControl('button', 'Download instrumental');

    expect(files.downloadFile.mock.calls[0][0].signal.aborted).toBe(true);
  });

  test('can be removed', async () => {
    const {files} = await renderSong();
    await startDownload();

    await pressControl('button', 'Remove song download');

    expect(files.contents.size).toBe(0);
  });
});

describe('after an offline restart with no query cache, a downloaded song', () => {
  test('plays from its file', async () => {
    const {audio} = await restartWithOnlyDownload();

    await pressControl('button', 'Play Maya at Thirty');

    expect(getLoadedUrl(audio)).toBe(
      `file:///documents/${DIRECTORY}/Maya at Thirty.m4a`,
    );
  });

  test('has its cover', async () => {
    await restartWithOnlyDownload(buildSong({coverId: 'cover-1'}));

    expect(
      screen.getByTestId('cover-image', {includeHiddenElements: true}),
    ).toHaveProp('source', {
      uri: `file:///documents/${DIRECTORY}/cover.jpg`,
    });
  });

  test('has its lyrics', async () => {
    await restartWithOnlyDownload();

    await openSong();

    expect(
      await screen.findByRole('button', {name: 'Always by my side'}),
    ).toBeOnTheScreen();
  });

  test('can be sent as a file', async () => {
    const {files, share} = await restartWithOnlyDownload();
    files.downloadFile.mockRejectedValue(new Error('Offline'));
    await openSong();

    await pressControl('button', 'Share');
    await pressControl('button', /^Send the audio file/);

    expect(share.shareAudioFile).toHaveBeenCalledWith({
      title: 'Maya at Thirty',
      uri: 'file:///cache/Maya at Thirty.m4a',
    });
  });
});
