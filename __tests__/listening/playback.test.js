import {focusManager} from '@tanstack/react-query';
import {fireEvent, screen} from '@testing-library/react-native';
import {server} from '../support/mockServer';
import {advanceTime, pressControl, setOnline} from '../support/renderApp';
import {
  buildFailedSong,
  buildSong,
  buildVersion,
  emitAudioEvent,
  getLoadedUrl,
  mockSongs,
  openSong,
  renderLibrary,
  renderSong,
} from '../support/songs';

const TWO_DAYS_MS = 2 * 24 * 60 * 60 * 1000;
const SONG = buildSong();
const NEXT_SONG = buildSong({id: 'song-2', title: 'Go On, Mateo'});
const RENEWED_URL = 'https://api.example.com/renewed';

async function renderPlayingSong(positionSec = 0) {
  const {audio} = await renderSong();
  await pressControl('button', 'Play');
  await emitAudioEvent(audio, {type: 'position', positionSec});
  return audio;
}

async function renderPlayingLibrary(...songs) {
  const {audio} = await renderLibrary(...songs);
  await pressControl('button', 'Play Maya at Thirty');
  return audio;
}

function expireUrls() {
  jest.setSystemTime(Date.now() + TWO_DAYS_MS);
  mockSongs(buildSong({versions: [buildVersion({audioUrl: RENEWED_URL})]}));
}

describe('the Song screen', () => {
  test('gives the lock screen the title, dedication and cover', async () => {
    const audio = await renderPlayingSong();

    expect(audio.load).toHaveBeenCalledWith(
      {
        url: SONG.versions[0].audioUrl,
        title: 'Maya at Thirty',
        artist: 'For Maya',
        artwork: SONG.coverUrl,
      },
      0,
    );
  });

  test('gives the lock screen an edited title and cover', async () => {
    const audio = await renderPlayingSong();
    const coverUrl = 'https://api.example.com/covers/cover-1';
    server
      .onPatch('/songs/song-1')
      .reply(200, {...SONG, title: 'Forty', coverId: 'cover-1', coverUrl});
    await pressControl('button', 'Song options');
    await pressControl('button', 'Edit title and cover');
    fireEvent.changeText(screen.getByLabelText('Title'), 'Forty');

    await pressControl('button', 'Save');

    expect(audio.updateMetadata).toHaveBeenCalledWith({
      title: 'Forty',
      artist: 'For Maya',
      artwork: coverUrl,
    });
  });

  test('resumes a paused song without loading it again', async () => {
    const audio = await renderPlayingSong();

    await pressControl('button', 'Pause');
    await pressControl('button', 'Play');

    expect(audio.load).toHaveBeenCalledTimes(1);
    expect(audio.play).toHaveBeenCalledTimes(2);
  });

  test('shows Play after an interruption', async () => {
    const audio = await renderPlayingSong();

    await emitAudioEvent(audio, {type: 'status', status: 'paused'});

    expect(screen.getByRole('button', {name: 'Play'})).toBeOnTheScreen();
  });

  test('rewinds no further than the start', async () => {
    const audio = await renderPlayingSong(4);

    await pressControl('button', 'Rewind 10 seconds');

    expect(audio.seekTo).toHaveBeenLastCalledWith(0);
  });

  test('lets a screen reader adjust the position', async () => {
    const audio = await renderPlayingSong(30);

    fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
      nativeEvent: {actionName: 'increment'},
    });

    expect(audio.seekTo).toHaveBeenLastCalledWith(40);
  });

  test('highlights the words that have been sung in the current line', async () => {
    await renderPlayingSong(17.5);

    const words = await screen.findAllByTestId('sung-word', {
      includeHiddenElements: true,
    });

    expect(words).toHaveLength(2);
    expect(words[1]).toHaveTextContent('by');
  });

  test('plays from a tapped line', async () => {
    const {audio} = await renderSong();

    await pressControl('button', 'Always by my side');

    expect(audio.load).toHaveBeenCalledWith(expect.anything(), 15.8);
  });

  test('switches to the instrumental at the same position', async () => {
    const audio = await renderPlayingSong(42);

    await pressControl('switch', 'Sing along');

    expect(audio.load).toHaveBeenLastCalledWith(
      expect.objectContaining({url: SONG.versions[0].instrumentalUrl}),
      42,
    );
  });

  test('returns to the start instead of playing another song', async () => {
    const {audio} = await renderLibrary(SONG, NEXT_SONG);
    await openSong();
    await pressControl('button', 'Play');

    await emitAudioEvent(audio, {type: 'end'});

    expect(audio.load).toHaveBeenCalledTimes(1);
    expect(audio.seekTo).toHaveBeenLastCalledWith(0);
  });

  test('explains why an undownloaded song does not play offline', async () => {
    const {audio} = await renderSong();
    await setOnline(false);

    await pressControl('button', 'Play');

    expect(audio.load).not.toHaveBeenCalled();
    expect(screen.getByText(/this one isn't downloaded/)).toBeOnTheScreen();
  });
});

describe('a stream', () => {
  test('gets a new URL when the cached one may have expired', async () => {
    const {audio} = await renderSong();
    expireUrls();

    await pressControl('button', 'Play');

    expect(getLoadedUrl(audio)).toBe(RENEWED_URL);
  });

  test('continues with a new URL when its own expired during a pause', async () => {
    const audio = await renderPlayingSong(42);
    expireUrls();

    await emitAudioEvent(audio, {type: 'status', status: 'failed'});

    expect(audio.load).toHaveBeenLastCalledWith(
      expect.objectContaining({url: RENEWED_URL}),
      42,
    );
  });

  test('that fails says so', async () => {
    const audio = await renderPlayingSong();

    await emitAudioEvent(audio, {type: 'status', status: 'failed'});

    expect(screen.getByText(/That didn't play/)).toBeOnTheScreen();
  });

  test('whose URL does not load in the background stays silent on return', async () => {
    const {audio} = await renderLibrary(SONG, NEXT_SONG);
    server.onGet('/songs/song-2').networkError();
    await pressControl('button', 'Play Maya at Thirty');
    focusManager.setFocused(false);
    await emitAudioEvent(audio, {type: 'end'});
    await advanceTime(2000);
    mockSongs(SONG, NEXT_SONG);

    focusManager.setFocused(true);
    await advanceTime(2000);

    expect(audio.play).toHaveBeenCalledTimes(1);
  });

  test('that failed restarts from its position', async () => {
    const audio = await renderPlayingSong(42);
    await emitAudioEvent(audio, {type: 'status', status: 'failed'});

    await pressControl('button', 'Play');

    expect(audio.load).toHaveBeenLastCalledWith(expect.anything(), 42);
  });
});

describe('the Library', () => {
  test('plays on to the next song that is ready', async () => {
    const failedSong = buildFailedSong({id: 'song-3', title: 'Rainy Sunday'});
    const audio = await renderPlayingLibrary(SONG, failedSong, NEXT_SONG);

    await emitAudioEvent(audio, {type: 'end'});

    expect(getLoadedUrl(audio)).toBe(NEXT_SONG.versions[0].audioUrl);
  });

  test("goes back a song on the lock screen's Previous", async () => {
    const audio = await renderPlayingLibrary(SONG, NEXT_SONG);
    await pressControl('button', 'Skip song');

    await emitAudioEvent(audio, {type: 'previous'});

    expect(getLoadedUrl(audio)).toBe(SONG.versions[0].audioUrl);
  });

  test('plays the song tapped last even if an earlier one loads later', async () => {
    const {audio} = await renderLibrary(SONG, NEXT_SONG);
    server.onGet('/songs/song-1').withDelayInMs(1000).reply(200, SONG);

    await pressControl('button', 'Play Maya at Thirty');
    await pressControl('button', 'Play Go On, Mateo');
    await advanceTime(2000);

    expect(getLoadedUrl(audio)).toBe(NEXT_SONG.versions[0].audioUrl);
  });
});

describe('the mini player', () => {
  test('opens a Song screen that follows the queue', async () => {
    const audio = await renderPlayingLibrary(SONG, NEXT_SONG);
    await pressControl('button', 'Now playing: Maya at Thirty');

    await emitAudioEvent(audio, {type: 'end'});

    expect(
      screen.getByRole('heading', {name: 'Go On, Mateo'}),
    ).toBeOnTheScreen();
  });

  test('opens a Song screen that keeps its song while a sheet is open', async () => {
    const audio = await renderPlayingLibrary(SONG, NEXT_SONG);
    await pressControl('button', 'Now playing: Maya at Thirty');
    await pressControl('button', 'Song options');
    await pressControl('button', 'Delete');

    await emitAudioEvent(audio, {type: 'end'});

    expect(
      screen.getByText(/Every version of “Maya at Thirty”/),
    ).toBeOnTheScreen();
  });

  test('stops playback and disappears', async () => {
    const audio = await renderPlayingLibrary(SONG);

    await pressControl('button', 'Stop playback');

    expect(audio.stop).toHaveBeenCalled();
    expect(screen.queryByRole('button', {name: /Now playing/})).toBeNull();
  });
});

test('playback stops when the session ends', async () => {
  const audio = await renderPlayingLibrary(SONG, NEXT_SONG);
  server.onGet('/songs/song-2').reply(401, {code: 'unauthorized'});

  await openSong('Go On, Mateo');

  expect(audio.stop).toHaveBeenCalled();
});
