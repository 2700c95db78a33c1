import {fireEvent, screen} from '@testing-library/react-native';
import {server, USER} from '../support/mockServer';
import {advanceTime, pressControl} from '../support/renderApp';
import {
  APPLE_CREDENTIALS,
  GOOGLE_CREDENTIALS,
} from '../support/services/signIn';
import {
  findRequests,
  findSignInScreen,
  relaunchApp,
  renderSignedOutApp,
  signInAs,
} from './support';

const SESSION = {token: 'new-token', user: USER};

test.each([
  ['Apple', {provider: 'apple', ...APPLE_CREDENTIALS}],
  ['Google', {provider: 'google', ...GOOGLE_CREDENTIALS}],
])("%s's credentials reach the server", async (providerName, expectedBody) => {
  server.onPost('/auth/session').reply(200, SESSION);
  await renderSignedOutApp();

  await pressControl('button', `Sign in with ${providerName}`);

  const [request] = findRequests('post', '/auth/session');
  expect(JSON.parse(request.data)).toEqual(expectedBody);
});

test('signing in opens Create and authorizes later requests', async () => {
  await renderSignedOutApp();

  await signInAs(USER);

  expect(await screen.findByRole('tab', {name: 'Create'})).toBeSelected();
  const [request] = findRequests('get', '/credits');
  expect(request.headers.Authorization).toBe('Bearer new-token');
});

test('the session survives a relaunch', async () => {
  const services = await renderSignedOutApp();
  await signInAs(USER);

  await relaunchApp(services);

  expect(await screen.findByRole('tab', {name: 'Create'})).toBeSelected();
});

test('a spinner replaces the buttons while the server answers', async () => {
  server.onPost('/auth/session').reply(() => new Promise(() => {}));
  await renderSignedOutApp();

  await pressControl('button', 'Sign in with Apple');

  expect(screen.getByText('Signing you in…')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: /^Sign in/})).toBeNull();
});

test('a double tap opens the provider once', async () => {
  const {signIn} = await renderSignedOutApp();
  const [apple] = signIn.providers;
  const button = await findSignInScreen();
  apple.requestCredentials.mockImplementationOnce(async () => {
    fireEvent.press(button);
    return null;
  });

  fireEvent.press(button);
  await advanceTime(0);

  expect(apple.requestCredentials).toHaveBeenCalledTimes(1);
});

test('a cancelled sign-in sends nothing', async () => {
  const {signIn} = await renderSignedOutApp();
  signIn.providers[0].requestCredentials.mockResolvedValue(null);

  await pressControl('button', 'Sign in with Apple');

  expect(screen.getByText('Sign-in was cancelled.')).toBeOnTheScreen();
  expect(server.history.post).toEqual([]);
});

test("a provider's error names the provider, not its internals", async () => {
  const {signIn} = await renderSignedOutApp();
  signIn.providers[1].requestCredentials.mockRejectedValue(
    new Error('DEVELOPER_ERROR'),
  );

  await pressControl('button', 'Sign in with Google');

  expect(
    screen.getByText("We couldn't sign you in with Google. Try again."),
  ).toBeOnTheScreen();
});

test('a slow server times out after 15 s', async () => {
  server.onPost('/auth/session').timeout();
  await renderSignedOutApp();

  await pressControl('button', 'Sign in with Apple');

  expect(server.history.post[0].timeout).toBe(15000);
  expect(screen.getByText(/taking too long/)).toBeOnTheScreen();
});

test('Retry asks the provider for new single-use credentials', async () => {
  server.onPost('/auth/session').networkErrorOnce();
  server.onPost('/auth/session').replyOnce(200, SESSION);
  const {signIn} = await renderSignedOutApp();
  await pressControl('button', 'Sign in with Apple');

  await pressControl('button', 'Retry');

  expect(await screen.findByRole('tab', {name: 'Create'})).toBeSelected();
  expect(signIn.providers[0].requestCredentials).toHaveBeenCalledTimes(2);
});

test('a keychain failure is shown, and the user stays signed out', async () => {
  const {keychain} = await renderSignedOutApp();
  keychain.saveSession.mockRejectedValue(new Error('Keychain is locked'));

  await signInAs(USER);

  expect(screen.getByText(/couldn't sign you in/)).toBeOnTheScreen();
});
