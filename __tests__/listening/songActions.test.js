import {fireEvent, screen} from '@testing-library/react-native';
import {server} from '../support/mockServer';
import {advanceTime, pressControl, setOnline} from '../support/renderApp';
import {
  buildFailedSong,
  buildSong,
  buildVersion,
  getLoadedUrl,
  mockBalance,
  mockSongs,
  renderSong,
} from '../support/songs';

const VERSIONS_PATH = '/songs/song-1/versions';

function buildSongWithSecondVersion(status) {
  return buildSong({
    versions: [buildVersion(), buildVersion({number: 2, status})],
  });
}

async function chooseOption(name) {
  await pressControl('button', 'Song options');
  await pressControl('button', name);
}

async function openNewVersionSheet(song) {
  await renderSong(song);
  await pressControl('button', /^New version/);
}

function getLastPostBody() {
  return JSON.parse(server.history.post.at(-1).data);
}

beforeEach(() => mockBalance(2));

describe('New version', () => {
  beforeEach(() => {
    server
      .onPost(VERSIONS_PATH)
      .reply(201, buildSongWithSecondVersion('queued'));
  });

  test('shows the cost and spends nothing until confirmed', async () => {
    await openNewVersionSheet();

    expect(screen.getByText('Uses 1 credit, balance 2 → 1')).toBeOnTheScreen();
    expect(server.history.post).toHaveLength(0);
  });

  test('selects the tab of the version it made', async () => {
    await openNewVersionSheet();

    await pressControl('button', 'Use 1 credit');

    expect(await screen.findByRole('tab', {name: 'Version 2'})).toBeSelected();
  });

  test('keeps its idempotency key after a lost reply, even if the sheet is reopened', async () => {
    server.onPost(VERSIONS_PATH).networkError();
    await openNewVersionSheet();
    await pressControl('button', 'Use 1 credit');
    await pressControl('button', 'Cancel');

    await pressControl('button', /^New version/);
    await pressControl('button', 'Use 1 credit');

    const keys = server.history.post.map(
      ({headers}) => headers['Idempotency-Key'],
    );
    expect(keys).toEqual(['song-1:2', 'song-1:2']);
  });

  test('shows the version that a request with a lost reply made', async () => {
    server.onPost(VERSIONS_PATH).networkError();
    await openNewVersionSheet();
    mockSongs(buildSongWithSecondVersion('queued'));

    await pressControl('button', 'Use 1 credit');

    expect(await screen.findByRole('tab', {name: 'Version 2'})).toBeSelected();
    expect(screen.queryByRole('button', {name: 'Use 1 credit'})).toBeNull();
  });

  test('offers new words for a song with approved lyrics', async () => {
    await openNewVersionSheet(buildSong({approvedLyrics: 'La la la'}));

    await pressControl('radio', 'Write new words');
    await pressControl('button', 'Use 1 credit');

    expect(getLastPostBody()).toEqual({rewriteLyrics: true});
  });

  test('offers no choice of words for other songs', async () => {
    await openNewVersionSheet();

    expect(screen.queryByRole('radio', {name: 'Write new words'})).toBeNull();
  });

  test('leads to Credits at balance 0', async () => {
    mockBalance(0);
    await openNewVersionSheet();

    await pressControl('button', 'Get credits');

    expect(await screen.findByText('One-time packs')).toBeOnTheScreen();
  });

  test("shows the server's refusal", async () => {
    const error = {
      code: 'too_many_in_flight',
      message: 'You have 3 songs being made.',
    };
    server.onPost(VERSIONS_PATH).reply(409, error);
    await openNewVersionSheet();

    await pressControl('button', 'Use 1 credit');

    expect(await screen.findByText(error.message)).toBeOnTheScreen();
  });

  test('is disabled offline', async () => {
    await openNewVersionSheet();

    await setOnline(false);

    expect(screen.getByRole('button', {name: 'Use 1 credit'})).toBeDisabled();
  });
});

describe('a failed version', () => {
  test('offers another try', async () => {
    await renderSong(buildFailedSong());

    await pressControl('button', 'Try again');

    expect(screen.getByText('Make version 2?')).toBeOnTheScreen();
  });

  test('offers an edit if its content was rejected', async () => {
    await renderSong(buildFailedSong({errorCode: 'content_rejected'}));

    await pressControl('button', 'Edit and try again');

    expect(
      await screen.findByDisplayValue('She taught me to ride a bike.'),
    ).toBeOnTheScreen();
  });

  test('stays on screen although an earlier version is ready', async () => {
    await renderSong(buildSongWithSecondVersion('generating'));
    mockSongs(buildSongWithSecondVersion('failed'));

    await advanceTime(6000);

    expect(screen.getByText("This one didn't finish")).toBeOnTheScreen();
  });
});

test('a version tab plays its own audio', async () => {
  const song = buildSongWithSecondVersion('ready');
  const {audio} = await renderSong(song);

  await pressControl('tab', 'Version 1');
  await pressControl('button', 'Play');

  expect(getLoadedUrl(audio)).toBe(song.versions[0].audioUrl);
});

test('Edit as new song opens a prefilled form', async () => {
  await renderSong();

  await chooseOption(/^Edit as new song/);

  expect(await screen.findByDisplayValue('Maya')).toBeOnTheScreen();
});

describe('a report', () => {
  async function sendReport(comment) {
    server.onPost('/songs/song-1/reports').reply(204);
    await renderSong();
    await chooseOption('Report a problem');
    await pressControl('radio', 'Wrong words');
    fireEvent.changeText(screen.getByLabelText('Details (optional)'), comment);
    await pressControl('button', 'Send report');
  }

  test('has the version, reason and comment', async () => {
    await sendReport('It says brother.');

    expect(getLastPostBody()).toEqual({
      versionNumber: 1,
      reason: 'wrong_lyrics',
      comment: 'It says brother.',
    });
  });

  test('with too long a comment is not sent', async () => {
    await sendReport('a'.repeat(501));

    expect(screen.getByText('Use 500 characters or fewer.')).toBeOnTheScreen();
    expect(server.history.post).toHaveLength(0);
  });
});

describe('deleting a song', () => {
  async function deleteSong(status = 204, body) {
    server.onDelete('/songs/song-1').reply(status, body);
    mockSongs();
    await chooseOption('Delete');
    await pressControl('button', 'Delete song');
  }

  test('returns to the Library', async () => {
    await renderSong();

    await deleteSong();

    expect(await screen.findByText('No songs yet')).toBeOnTheScreen();
  });

  test('succeeds if an earlier request already deleted it', async () => {
    await renderSong();

    await deleteSong(404, {code: 'not_found'});

    expect(await screen.findByText('The song is deleted.')).toBeOnTheScreen();
  });

  test('stops its playback', async () => {
    const {audio} = await renderSong();
    await pressControl('button', 'Play');

    await deleteSong();

    expect(audio.stop).toHaveBeenCalled();
  });

  test('removes its downloads', async () => {
    const {files} = await renderSong();
    await pressControl('button', 'Download');
    await pressControl('button', 'Download song');
    await screen.findByText('On this phone');
    await pressControl('button', 'Close');

    await deleteSong();

    expect(files.contents.size).toBe(0);
  });

  test('shows a failure in the sheet', async () => {
    await renderSong();

    await deleteSong(500);

    expect(
      await screen.findByText('Something went wrong. Try again.'),
    ).toBeOnTheScreen();
  });
});
