import {screen} from '@testing-library/react-native';
import {server} from '../support/mockServer';
import {pressControl, setOnline} from '../support/renderApp';
import {buildSong, renderSong} from '../support/songs';

const SHARE_PATH = '/songs/song-1/share';
const LINK = {
  url: 'https://api.example.com/s/token',
  expiresAt: '2027-02-07T12:00:00Z',
};

async function sendLink() {
  await pressControl('button', 'Share');
  await pressControl('button', /^Send a private link/);
}

beforeEach(() => {
  server.onPost(SHARE_PATH).reply(201, LINK);
});

test.each([
  ['birthday', 'I made a song for Maya: “Maya at Thirty”'],
  ['memorial', 'A song in memory of Maya: “Maya at Thirty”'],
])(
  'a link to a %s song is sent with a fitting message',
  async (occasion, message) => {
    const {share} = await renderSong(buildSong({occasion}));

    await sendLink();

    expect(share.shareLink).toHaveBeenCalledWith({
      title: 'Maya at Thirty',
      message,
      url: LINK.url,
    });
  },
);

test('a link that could not be made is reported', async () => {
  server.onPost(SHARE_PATH).networkError();
  await renderSong();

  await sendLink();

  expect(await screen.findByText(/We can't reach Keepsong/)).toBeOnTheScreen();
});

test('sending a file does not keep it as a download', async () => {
  const {files, share} = await renderSong();

  await pressControl('button', 'Share');
  await pressControl('button', /^Send the audio file/);

  expect(share.shareAudioFile).toHaveBeenCalledTimes(1);
  expect(files.contents.size).toBe(0);
});

test('a song without links has nothing to turn off', async () => {
  await renderSong();

  await pressControl('button', 'Share');

  expect(screen.queryByRole('button', {name: /^Turn off/})).toBeNull();
});

test('the owner can turn off sent links', async () => {
  await renderSong();
  server.onGet(SHARE_PATH).reply(200, {expiresAt: LINK.expiresAt});
  server.onDelete(SHARE_PATH).reply(204);
  await sendLink();

  await pressControl('button', /^Turn off sent links.*7 February/);
  await pressControl('button', 'Turn off links');

  expect(
    await screen.findByText('The links are turned off.'),
  ).toBeOnTheScreen();
});

test('offline, a song that is not downloaded cannot be sent', async () => {
  await renderSong();
  await setOnline(false);

  await pressControl('button', 'Share');

  expect(
    screen.getAllByRole('button', {name: /^Send/, disabled: true}),
  ).toHaveLength(2);
});
