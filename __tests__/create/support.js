import {onlineManager} from '@tanstack/react-query';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {openAccountStorage} from '../../src/utils/accountStorage';
import {createEmptyDraft} from '../../src/utils/draft/model';
import catalog from '../support/catalog.json';
import {server, USER} from '../support/mockServer';
import {advanceTime, pressControl, renderApp} from '../support/renderApp';

export const NAME_LABEL = 'What do you call them?';
export const MEMORY_LABEL = 'Tell us a memory you share';
export const MEMORY = 'She taught me to swim in Galway.';
export const LYRICS =
  '[Verse 1]\nYou taught me how to swim\nAnd I am swimming still';
export const DRAFT = {
  ...createEmptyDraft(catalog.occasions[0]),
  recipientName: 'Maya',
  stories: [MEMORY, '', ''],
};
export const SONG = {
  ...DRAFT.sound,
  id: 'song-1',
  title: 'Happy Birthday, Maya',
  status: 'in_progress',
  occasion: 'birthday',
  recipientName: 'Maya',
  relationship: null,
  eventDate: null,
  stories: [MEMORY],
  lyricsMode: 'generated',
  ownLyrics: null,
  approvedLyrics: null,
  pronunciations: [],
  coverId: null,
  coverUrl: 'https://api.example.com/covers/defaults/birthday',
  thumbnailUrl:
    'https://api.example.com/covers/defaults/birthday?size=thumbnail',
  createdAt: '2027-01-02T10:00:00Z',
  versions: [{id: 'version-1', number: 1, status: 'queued', progress: 0}],
};
const STEPS = ['story', 'sound', 'cover', 'review'];

beforeEach(() => {
  mockBalance(5);
  server
    .onGet('/beats')
    .reply(({params: {genre, era}}) => [
      200,
      {items: [{id: `${genre}-${era}`, audioUrl: `/beats/${genre}/${era}`}]},
    ]);
  server
    .onPost('/covers')
    .reply(() => [201, {id: `cover-${listRequests('/covers').length}`}]);
  server.onPost('/previews/draft').reply(200, {names: ['Maya', 'Galway']});
  server
    .onPost('/previews/lyrics')
    .reply(({data}) => [
      200,
      {lyrics: JSON.parse(data).approvedLyrics ?? LYRICS},
    ]);
  server.onPost('/songs').reply(201, SONG);
  server.onGet(`/songs/${SONG.id}`).reply(200, SONG);
});

export function mockBalance(packCredits) {
  server
    .onGet('/credits')
    .reply(200, {planCredits: 0, packCredits, subscription: null});
}

export function mockRefusal(url, fieldPath, message) {
  server.onPost(url).reply(422, {
    code: 'content_rejected',
    message,
    fields: {[fieldPath]: message},
  });
}

export function listRequests(url) {
  return server.history.post.filter(request => request.url === url);
}

export function getLastRequestBody(url) {
  return JSON.parse(listRequests(url).at(-1).data);
}

/** Also waits for the mock server's replies and the renders that follow them. */
export async function pressButton(name) {
  await pressControl('button', name);
  await advanceTime(50);
}

export async function selectOption(name) {
  await pressControl('radio', name);
  await advanceTime(50);
}

export async function typeText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime(0);
}

export async function setOnline(isOnline) {
  act(() => onlineManager.setOnline(isOnline));
  await advanceTime(50);
}

export async function restartApp(services) {
  await advanceTime(50);
  screen.unmount();
  return renderApp(services);
}

/** From the Create tab, opens the draft and advances to `step`, one of STEPS. */
export async function continueDraft(step) {
  await pressButton(/^Continue your draft/);
  for (let index = 0; index < STEPS.indexOf(step); index++) {
    await pressButton('Next');
  }
}

/** Launches the app with a stored DRAFT, opens it at `step` and returns the services. */
export async function openDraft(step, draftChanges) {
  const payload = JSON.stringify({...DRAFT, ...draftChanges});
  await openAccountStorage(USER.id).setItem('draft', JSON.stringify({payload}));
  const services = await renderApp();
  await continueDraft(step);
  return services;
}
