import {act, fireEvent, screen} from '@testing-library/react-native';
import ROUTES from '../../src/navigator/routes';
import OccasionScreen from '../../src/screens/Occasion/Occasion.screen';
import {openAccountStorage} from '../../src/utils/accountStorage';
import {createEmptyDraft} from '../../src/utils/draft/model';
import catalog from '../support/catalog.json';
import {server, USER} from '../support/mockServer';
import {
  advanceTime,
  pressControl,
  quitApp,
  renderApp,
} from '../support/renderApp';
import {buildSongInFlight, mockBalance} from '../support/songs';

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
export const SONG = buildSongInFlight();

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

export async function restartApp(services) {
  await quitApp();
  return renderApp(services);
}

/** From the Create tab, opens `step`, a key of ROUTES, without rendering the steps before it. */
export async function continueDraft(step) {
  await screen.findByText('Continue your draft');
  const {navigation} = screen.UNSAFE_getByType(OccasionScreen).props;
  act(() => navigation.navigate(ROUTES[step]));
  await advanceTime(50);
}

/** Starts on the Story screen. */
export async function advanceToReview() {
  await pressButton('Next');
  await pressButton('Next');
  await pressButton('Next');
}

/** Launches the app with a stored DRAFT, opens it at `step` and returns the services. */
export async function openDraft(step, draftChanges) {
  const payload = JSON.stringify({...DRAFT, ...draftChanges});
  await openAccountStorage(USER.id).setItem('draft', JSON.stringify({payload}));
  const services = await renderApp();
  await continueDraft(step);
  return services;
}
