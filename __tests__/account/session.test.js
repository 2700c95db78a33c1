import {screen} from '@testing-library/react-native';
import {Image} from 'expo-image';
import {server, USER} from '../support/mockServer';
import {createServices, renderApp, setOnline} from '../support/renderApp';
import {
  findRequests,
  findSignInScreen,
  relaunchApp,
  returnToForeground,
  signInAs,
  signOut,
  startDraft,
  UNAUTHORIZED,
} from './support';

const DRAFT_ROW = {name: /Continue your draft/};

function listRevokedTokens() {
  return findRequests('post', '/auth/signout').map(
    ({headers}) => headers.Authorization,
  );
}

async function expireSession() {
  server.onGet('/credits').reply(401, UNAUTHORIZED);
  await returnToForeground();
  server.onGet('/credits').networkError();
}

async function signOutOffline() {
  server.onPost('/auth/signout').networkError();
  await setOnline(false);
  await signOut();
  server.resetHistory();
  server.onPost('/auth/signout').reply(204);
}

describe('at launch', () => {
  test('an unreachable server does not end the session', async () => {
    server.reset();
    server.onAny().networkError();

    const {keychain} = await renderApp();

    expect(await screen.findByRole('tab', {name: 'Create'})).toBeSelected();
    expect(keychain.clearSession).not.toHaveBeenCalled();
  });

  test('an unreadable keychain shows Sign-in', async () => {
    const services = createServices();
    services.keychain.loadSession.mockRejectedValue(new Error('Bad key'));

    await renderApp(services);

    expect(await findSignInScreen()).toBeOnTheScreen();
  });
});

describe('a 401', () => {
  test('returns to Sign-in and says why', async () => {
    const {keychain} = await renderApp();

    await expireSession();

    expect(screen.getByText(/Your session has expired/)).toBeOnTheScreen();
    expect(await keychain.loadSession()).toBeNull();
  });

  test('keeps the draft for the same account', async () => {
    await renderApp();
    await startDraft();

    await expireSession();
    await signInAs(USER);

    expect(await screen.findByRole('button', DRAFT_ROW)).toBeOnTheScreen();
  });
});

describe('signing out', () => {
  beforeEach(() => {
    server.onPost('/auth/signout').reply(204);
  });

  test('revokes the token and removes it from the keychain', async () => {
    const {keychain} = await renderApp();

    await signOut();

    expect(listRevokedTokens()).toEqual(['Bearer session-token']);
    expect(await keychain.loadSession()).toBeNull();
    expect(await keychain.loadPendingRevocations()).toEqual([]);
  });

  test('clears the image caches', async () => {
    await renderApp();
    Image.clearDiskCache.mockClear();
    Image.clearMemoryCache.mockClear();

    await signOut();

    expect(Image.clearDiskCache).toHaveBeenCalled();
    expect(Image.clearMemoryCache).toHaveBeenCalled();
  });

  test("hides the account's draft and balance from the next account", async () => {
    server
      .onGet('/credits')
      .reply(200, {planCredits: 0, packCredits: 7, subscription: null});
    await renderApp();
    await startDraft();
    await signOut();
    server.onGet('/credits').networkError();

    await signInAs({...USER, id: 'user-2'});

    await screen.findByRole('button', {name: /^Birthday/});
    expect(screen.queryByRole('button', DRAFT_ROW)).toBeNull();
    expect(screen.queryByText('7 credits')).toBeNull();
  });
});

describe('signing out offline', () => {
  test('shows Sign-in and stops notices at once', async () => {
    const {push} = await renderApp();

    await signOutOffline();

    expect(await findSignInScreen()).toBeOnTheScreen();
    expect(push.unregister).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['the connection returns', () => setOnline(true)],
    ['the app becomes active', returnToForeground],
    ['the app is relaunched', relaunchApp],
    ['another account signs in', () => signInAs({...USER, id: 'user-2'})],
  ])('revokes the token when %s', async (_, triggerEvent) => {
    const services = await renderApp();
    await signOutOffline();

    await triggerEvent(services);

    expect(listRevokedTokens()).toEqual(['Bearer session-token']);
  });

  test("the old token's 401 does not end the next account's session", async () => {
    const {keychain} = await renderApp();
    await signOutOffline();
    server.onPost('/auth/signout').reply(401, UNAUTHORIZED);

    await signInAs({...USER, id: 'user-2'});

    expect(await screen.findByRole('tab', {name: 'Create'})).toBeSelected();
    expect(await keychain.loadPendingRevocations()).toEqual([]);
  });
});
