import {act, screen} from '@testing-library/react-native';
import FakeWebSocket from '../support/FakeWebSocket';
import {server} from '../support/mockServer';
import {advanceTime, setOnline} from '../support/renderApp';
import {
  buildFailedSong,
  buildSong,
  buildSongInFlight,
  mockBalance,
  mockSongs,
  renderLibrary,
  renderSong,
} from '../support/songs';

const POLL_INTERVAL_MS = 5000;

async function receiveMessage(message) {
  act(() => FakeWebSocket.openSockets[0].receiveMessage(message));
  await advanceTime(10);
}

function receiveStatus(status, progress = 0) {
  return receiveMessage({
    type: 'status',
    songId: 'song-1',
    versionNumber: 1,
    status,
    progress,
  });
}

function countPolls() {
  return server.history.get.filter(({url}) => url === '/songs/song-1').length;
}

test('nothing connects or polls while no version is in flight', async () => {
  await renderLibrary(buildSong());

  await advanceTime(POLL_INTERVAL_MS);

  expect([FakeWebSocket.openSockets.length, countPolls()]).toEqual([0, 0]);
});

test('the socket sends the token in a message, not in its URL', async () => {
  await renderLibrary(buildSongInFlight());
  const [socket] = FakeWebSocket.openSockets;

  socket.onopen();

  expect(socket.url).toBe('wss://api.example.com/ws');
  expect(socket.sentMessages).toEqual([{token: 'session-token'}]);
});

test('an event shows its stage and progress without a poll', async () => {
  await renderSong(buildSongInFlight());

  await receiveStatus('generating', 0.62);

  expect(
    screen.getByRole('progressbar', {name: 'Making the music'}),
  ).toHaveAccessibilityValue({now: 62});
});

test('an older poll reply does not move the status backwards', async () => {
  await renderLibrary(buildSongInFlight('writing_lyrics'));
  await receiveStatus('generating', 0.62);
  const pollCount = countPolls();

  await advanceTime(POLL_INTERVAL_MS + 100);

  expect(countPolls()).toBe(pollCount + 1);
  expect(screen.getByText('Making the music · 62%')).toBeOnTheScreen();
});

test('the poll finishes a song when the socket is silent', async () => {
  await renderSong(buildSongInFlight());
  mockSongs(buildSong());

  await advanceTime(POLL_INTERVAL_MS + 100);

  expect(screen.getByRole('button', {name: 'Play'})).toBeOnTheScreen();
});

test('the socket closes when the last version is ready', async () => {
  await renderLibrary(buildSongInFlight());
  mockSongs(buildSong());

  await receiveStatus('ready', 1);

  expect(FakeWebSocket.openSockets).toEqual([]);
});

test('the socket closes while the phone is offline', async () => {
  await renderLibrary(buildSongInFlight());

  await setOnline(false);

  expect(FakeWebSocket.openSockets).toEqual([]);
});

test('a dropped socket reconnects and catches up', async () => {
  await renderLibrary(buildSongInFlight());
  FakeWebSocket.openSockets[0].close();
  mockSongs(buildSongInFlight('writing_lyrics'));

  await advanceTime(1000);
  await receiveMessage({type: 'subscribed'});

  expect(screen.getByText('Writing the lyrics')).toBeOnTheScreen();
});

test('a failure refreshes the balance', async () => {
  await renderLibrary(buildSongInFlight());
  mockSongs(buildFailedSong());
  mockBalance(1);

  await receiveStatus('failed');

  expect(
    await screen.findByRole('button', {name: 'Balance: 1 credit'}),
  ).toBeOnTheScreen();
});

test('a song in flight that was deleted elsewhere is no longer followed', async () => {
  await renderSong(buildSongInFlight());
  server.onGet('/songs/song-1').reply(404, {code: 'not_found'});

  await advanceTime(POLL_INTERVAL_MS + 100);

  expect(screen.getByText('This song is gone')).toBeOnTheScreen();
  expect(FakeWebSocket.openSockets).toEqual([]);
});
