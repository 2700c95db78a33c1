import {fireEvent, screen} from '@testing-library/react-native';
import {server, USER} from '../support/mockServer';
import {
  advanceTime,
  createServices,
  pressControl,
  setOnline,
} from '../support/renderApp';
import {renderAccountTab, returnToForeground} from './support';

const BLOCKED_MESSAGE = /blocking Keepsong's notifications/;

function getSwitch() {
  return screen.getByRole('switch', {name: /^Notifications/});
}

async function setNotifications(isOn) {
  fireEvent(getSwitch(), 'valueChange', isOn);
  await advanceTime(0);
}

function renderWithDeniedPermission() {
  const services = createServices();
  services.push.getPermission.mockResolvedValue('denied');
  return renderAccountTab(services);
}

beforeEach(() => {
  server
    .onPatch('/me')
    .reply(({data}) => [200, {...USER, ...JSON.parse(data)}]);
});

test('the email shows before the server answers', async () => {
  server.onGet('/me').reply(() => new Promise(() => {}));

  await renderAccountTab();

  expect(screen.getByText(USER.email)).toBeOnTheScreen();
});

test('an account without an email says so', async () => {
  server.onGet('/me').reply(200, {...USER, email: null});

  await renderAccountTab();

  expect(await screen.findByText('Not shared')).toBeOnTheScreen();
});

test('Retry reloads a profile that failed to load', async () => {
  server.onGet('/me').networkError();
  await renderAccountTab();
  await screen.findByRole('button', {name: 'Retry'});
  server.onGet('/me').reply(200, {...USER, email: 'new@example.com'});

  await pressControl('button', 'Retry');

  expect(await screen.findByText('new@example.com')).toBeOnTheScreen();
});

test('the screen says when the phone is offline', async () => {
  await renderAccountTab();

  await setOnline(false);

  expect(screen.getByText(/You're offline. Connect/)).toBeOnTheScreen();
});

test('the switch saves its value', async () => {
  await renderAccountTab();

  await setNotifications(false);

  expect(JSON.parse(server.history.patch[0].data)).toEqual({
    notifyOnReady: false,
  });
  expect(getSwitch()).not.toBeChecked();
});

test('the switch moves before the server answers', async () => {
  server.onPatch('/me').reply(() => new Promise(() => {}));
  await renderAccountTab();

  await setNotifications(false);

  expect(getSwitch()).not.toBeChecked();
});

test('a failed save is shown and moves the switch back', async () => {
  server.onPatch('/me').networkError();
  await renderAccountTab();

  await setNotifications(false);

  expect(await screen.findByText(/can't reach Keepsong/)).toBeOnTheScreen();
  expect(getSwitch()).toBeChecked();
});

test('turning the switch on asks for the permission', async () => {
  const {push} = await renderAccountTab();
  await setNotifications(false);

  await setNotifications(true);

  expect(push.requestPermission).toHaveBeenCalledTimes(1);
});

test('a denied permission offers the system settings', async () => {
  const {push} = await renderWithDeniedPermission();

  await pressControl('button', 'Open Settings');

  expect(push.openSettings).toHaveBeenCalled();
});

test('the explanation goes once the user has allowed notifications', async () => {
  const {push} = await renderWithDeniedPermission();
  await screen.findByText(BLOCKED_MESSAGE);
  push.getPermission.mockResolvedValue('granted');

  await returnToForeground();

  expect(screen.queryByText(BLOCKED_MESSAGE)).toBeNull();
});
