import AsyncStorage from '@react-native-async-storage/async-storage';
import {fireEvent, screen} from '@testing-library/react-native';
import {server, USER} from '../support/mockServer';
import {
  advanceTime,
  PERSIST_DELAY_MS,
  pressControl,
  renderApp,
} from '../support/renderApp';
import {
  listAccountKeys,
  relaunchApp,
  renderAccountTab,
  returnToForeground,
  startDraft,
  UNAUTHORIZED,
} from './support';

const DELETED_MESSAGE = 'Your account has been deleted.';
const SUBSCRIPTION = {
  plan: 'creator',
  store: 'google',
  status: 'active',
  periodEnd: '2027-02-01T00:00:00Z',
};

function getConfirmButton() {
  return screen.getByRole('button', {name: 'Delete my account'});
}

async function typeConfirmation(text) {
  await pressControl('button', 'Delete account');
  fireEvent.changeText(screen.getByLabelText('Type DELETE to confirm'), text);
}

async function deleteAccount() {
  await typeConfirmation('DELETE');
  await pressControl('button', 'Delete my account');
}

function refuseSession() {
  server.resetHandlers();
  server.onAny().reply(401, UNAUTHORIZED);
}

/** The server receives DELETE /me and calls `onReceived`, but its reply never arrives. */
function loseDeletionReply(onReceived) {
  server.onDelete('/me').reply(() => {
    onReceived();
    return Promise.reject(new Error('Network Error'));
  });
}

beforeEach(() => {
  server.onDelete('/me').reply(204);
});

test('the warning names the store and the credits that are lost', async () => {
  server
    .onGet('/credits')
    .reply(200, {planCredits: 12, packCredits: 1, subscription: SUBSCRIPTION});
  await renderAccountTab();

  await pressControl('button', 'Delete account');

  expect(
    screen.getByText(/Your subscription continues.+in Google Play/),
  ).toBeOnTheScreen();
  expect(
    screen.getByText(/1 unused pack credit and 12 unused plan credits/),
  ).toBeOnTheScreen();
});

test('the warning is complete even if the wallet fails to load', async () => {
  server.onGet('/credits').networkError();
  await renderAccountTab();

  await pressControl('button', 'Delete account');

  expect(screen.getByText(/subscription, it continues/)).toBeOnTheScreen();
  expect(screen.getByText(/lose any unused pack credits/)).toBeOnTheScreen();
});

test.each(['DELETE', 'delete', ' Delete '])('"%s" confirms', async text => {
  await renderAccountTab();

  await typeConfirmation(text);

  expect(getConfirmButton()).toBeEnabled();
});

test.each(['DELET', "DON'T DELETE"])('"%s" does not confirm', async text => {
  await renderAccountTab();

  await typeConfirmation(text);

  expect(getConfirmButton()).toBeDisabled();
});

test('a reopened sheet asks for the word again', async () => {
  await renderAccountTab();
  await typeConfirmation('DELETE');
  await pressControl('button', 'Keep my account');

  await pressControl('button', 'Delete account');

  expect(getConfirmButton()).toBeDisabled();
});

test("deletion removes the account's draft and cache", async () => {
  await renderApp();
  await startDraft();
  expect(await listAccountKeys()).not.toEqual([]);
  await pressControl('tab', 'Account');

  await deleteAccount();
  await advanceTime(PERSIST_DELAY_MS);

  expect(await listAccountKeys()).toEqual([]);
});

test("deletion removes the account's files", async () => {
  const {files} = await renderAccountTab();

  await deleteAccount();

  expect(files.deleteAccountFiles).toHaveBeenCalledWith(USER.id);
});

test('deletion ends the session', async () => {
  const {keychain} = await renderAccountTab();

  await deleteAccount();

  expect(screen.getByText(DELETED_MESSAGE)).toBeOnTheScreen();
  expect(await keychain.loadSession()).toBeNull();
});

test("deletion leaves another account's data", async () => {
  await AsyncStorage.setItem('account:user-10:draft', '{}');
  await renderAccountTab();

  await deleteAccount();

  expect(await listAccountKeys('user-10')).toHaveLength(1);
});

test('a failed deletion is shown and removes nothing', async () => {
  server.onDelete('/me').networkError();
  const {files} = await renderAccountTab();

  await deleteAccount();

  expect(screen.getByText(/can't reach Keepsong/)).toBeOnTheScreen();
  expect(files.deleteAccountFiles).not.toHaveBeenCalled();
});

test('a deletion whose reply is lost still completes', async () => {
  loseDeletionReply(refuseSession);
  const {files} = await renderAccountTab();

  await deleteAccount();

  expect(screen.getByText(DELETED_MESSAGE)).toBeOnTheScreen();
  expect(files.deleteAccountFiles).toHaveBeenCalledWith(USER.id);
});

test('a deletion during which the connection drops completes at the next launch', async () => {
  loseDeletionReply(() => server.onGet('/me').networkError());
  const services = await renderAccountTab();
  await deleteAccount();
  refuseSession();

  await relaunchApp(services);
  await advanceTime(PERSIST_DELAY_MS);

  expect(screen.getByText(DELETED_MESSAGE)).toBeOnTheScreen();
  expect(await listAccountKeys()).toEqual([]);
});

test('a session that expired before the request is not reported as deleted', async () => {
  const {files} = await renderAccountTab();
  refuseSession();

  await deleteAccount();

  expect(screen.getByText(/Your session has expired/)).toBeOnTheScreen();
  expect(files.deleteAccountFiles).not.toHaveBeenCalled();
});

test('an expiry long after a failed deletion is not reported as deleted', async () => {
  server.onDelete('/me').networkError();
  const services = await renderAccountTab();
  await deleteAccount();
  await relaunchApp(services);

  refuseSession();
  await returnToForeground();

  expect(screen.getByText(/Your session has expired/)).toBeOnTheScreen();
});
