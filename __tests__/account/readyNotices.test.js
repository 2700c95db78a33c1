import {act, screen} from '@testing-library/react-native';
import {server} from '../support/mockServer';
import {
  advanceTime,
  createServices,
  pressControl,
  renderApp,
} from '../support/renderApp';
import {DEVICE_REGISTRATION} from '../support/services/push';
import {findRequests, returnToForeground, signOut} from './support';

const NOTICE = {songId: 'song-1', versionNumber: 1};
const READY_MESSAGE = 'Your song is ready.';

function listRegistrations() {
  return findRequests('put', '/me/devices').map(({data}) => JSON.parse(data));
}

function createPermittedServices() {
  const services = createServices();
  services.push.getPermission.mockResolvedValue('granted');
  return services;
}

async function emitNotice(subscribe) {
  const [listener] = subscribe.mock.lastCall;
  act(() => listener(NOTICE));
  await advanceTime(0);
}

function findSongScreen() {
  return screen.findByRole('heading', {name: 'Song'});
}

beforeEach(() => {
  server.onPut('/me/devices').reply(204);
  server.onGet('/songs/song-1').reply(() => new Promise(() => {}));
});

test('a launch neither prompts nor registers before the user has agreed', async () => {
  const {push} = await renderApp();

  expect(push.requestPermission).not.toHaveBeenCalled();
  expect(push.register).not.toHaveBeenCalled();
});

test('a phone with the permission registers its token at launch', async () => {
  await renderApp(createPermittedServices());
  await advanceTime(0);

  expect(listRegistrations()).toEqual([DEVICE_REGISTRATION]);
});

test('a rotated token is registered when the app becomes active', async () => {
  const {push} = await renderApp(createPermittedServices());
  await advanceTime(0);
  push.register.mockResolvedValue({platform: 'ios', token: 'rotated'});

  await returnToForeground();

  expect(listRegistrations().map(({token}) => token)).toEqual([
    DEVICE_REGISTRATION.token,
    'rotated',
  ]);
});

test('tapping a notice opens its song', async () => {
  const {push} = await renderApp();

  await emitNotice(push.subscribeToTaps);

  expect(await findSongScreen()).toBeOnTheScreen();
  expect(findRequests('get', '/songs/song-1')).toHaveLength(1);
});

test('the notice that launched the app opens its song', async () => {
  const services = createServices();
  services.push.subscribeToTaps.mockImplementation(listener => {
    listener(NOTICE);
    return jest.fn();
  });

  await renderApp(services);

  expect(await findSongScreen()).toBeOnTheScreen();
});

test('a notice that arrives in the open app offers its song', async () => {
  const {push} = await renderApp();
  await emitNotice(push.subscribeToForegroundNotices);

  await pressControl('button', 'Listen');

  expect(await findSongScreen()).toBeOnTheScreen();
});

test('a notice for the song on the screen is not shown', async () => {
  const {push} = await renderApp();
  await emitNotice(push.subscribeToTaps);

  await emitNotice(push.subscribeToForegroundNotices);

  expect(screen.queryByText(READY_MESSAGE)).toBeNull();
});

test('signing out stops listening for taps', async () => {
  const {push} = await renderApp();

  await signOut();

  expect(push.subscribeToTaps.mock.results[0].value).toHaveBeenCalled();
});
