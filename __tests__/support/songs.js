import {act} from '@testing-library/react-native';
import {server} from './mockServer';
import {advanceTime, pressControl, renderApp} from './renderApp';

function buildLine(text, startSec) {
  const words = text.split(' ').map((word, index) => ({
    text: word,
    startSec: startSec + index,
    endSec: startSec + index + 1,
  }));
  return {section: 'verse', sectionIndex: 0, voice: 'female', text, words};
}

/** Each word lasts one second. */
export const TIMINGS = {
  lines: [
    buildLine('You taught me to ride', 10),
    buildLine('Always by my side', 16),
    buildLine('Thirty candles burning bright', 21),
  ],
};

export function buildVersion(overrides) {
  const {songId = 'song-1', number = 1, status = 'ready'} = overrides ?? {};
  const url = `https://api.example.com/songs/${songId}/versions/${number}`;
  const isReady = status === 'ready';
  return {
    id: `${songId}-version-${number}`,
    number,
    status,
    progress: overrides?.progress ?? (isReady ? 1 : 0),
    audioUrl: isReady ? (overrides?.audioUrl ?? `${url}/audio`) : null,
    instrumentalUrl: isReady ? `${url}/instrumental` : null,
    durationSec: isReady ? 180 : null,
    errorCode: overrides?.errorCode ?? null,
  };
}

export function buildSong({id = 'song-1', ...overrides} = {}) {
  return {
    id,
    title: 'Maya at Thirty',
    status: 'ready',
    occasion: 'birthday',
    recipientName: 'Maya',
    relationship: 'sister',
    eventDate: null,
    stories: ['She taught me to ride a bike.', '', ''],
    lyricsMode: 'generated',
    ownLyrics: null,
    approvedLyrics: null,
    genre: 'pop',
    mood: 'joyful',
    tempo: 'medium',
    vocal: 'female',
    era: '1980s',
    pronunciations: [],
    coverId: null,
    coverUrl: 'https://api.example.com/covers/defaults/birthday',
    thumbnailUrl:
      'https://api.example.com/covers/defaults/birthday?size=thumbnail',
    createdAt: '2020-05-02T12:00:00Z',
    versions: [buildVersion({songId: id})],
    ...overrides,
  };
}

export function buildSongInFlight(status = 'queued', progress = 0) {
  return buildSong({
    status: 'in_progress',
    versions: [buildVersion({status, progress})],
  });
}

export function buildFailedSong({
  errorCode = 'generation_failed',
  ...overrides
} = {}) {
  const version = buildVersion({
    songId: overrides.id,
    status: 'failed',
    errorCode,
  });
  return buildSong({status: 'failed', versions: [version], ...overrides});
}

/** Makes `songs` the account's library on the mock server. */
export function mockSongs(...songs) {
  server.onGet('/songs').reply(200, {items: songs, nextCursor: null});
  server.onGet(/timings$/).reply(200, TIMINGS);
  for (const song of songs) {
    server.onGet(`/songs/${song.id}`).reply(200, song);
    server.onGet(`/songs/${song.id}/share`).reply(200, {expiresAt: null});
  }
}

export function mockBalance(packCredits) {
  server
    .onGet('/credits')
    .reply(200, {planCredits: 0, packCredits, subscription: null});
}

/** Launches the app on a Library that has `songs`, and returns its services. */
export async function renderLibrary(...songs) {
  mockSongs(...songs);
  const services = await renderApp();
  await pressControl('tab', 'Library');
  return services;
}

export function openSong(title = 'Maya at Thirty') {
  return pressControl('button', new RegExp(`^${title},`));
}

/** Launches the app on the Song screen of `song`, and returns its services. */
export async function renderSong(song = buildSong()) {
  const services = await renderLibrary(song);
  await openSong(song.title);
  return services;
}

export async function emitAudioEvent(audio, event) {
  act(() => audio.emitEvent(event));
  await advanceTime(0);
}

export function getLoadedUrl(audio) {
  return audio.load.mock.lastCall?.[0].url;
}
