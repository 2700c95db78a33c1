import AsyncStorage from '@react-native-async-storage/async-storage';
import {focusManager} from '@tanstack/react-query';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {server, USER} from '../support/mockServer';
import {
  advanceTime,
  createServices,
  PERSIST_DELAY_MS,
  pressControl,
  renderApp,
} from '../support/renderApp';
import createKeychain from '../support/services/keychain';

export const UNAUTHORIZED = {code: 'unauthorized', message: 'Sign in again.'};

export function findRequests(method, url) {
  return server.history[method].filter(request => request.url === url);
}

export function findSignInScreen() {
  return screen.findByRole('button', {name: 'Sign in with Apple'});
}

export async function listAccountKeys(userId = USER.id) {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter(key => key.includes(userId));
}

export function renderSignedOutApp() {
  return renderApp({...createServices(), keychain: createKeychain(null)});
}

export async function renderAccountTab(services) {
  const appServices = await renderApp(services);
  await pressControl('tab', 'Account');
  return appServices;
}

export function relaunchApp(services) {
  screen.unmount();
  return renderApp(services);
}

export async function returnToForeground() {
  act(() => {
    focusManager.setFocused(false);
    focusManager.setFocused(true);
  });
  await advanceTime(0);
}

export async function signInAs(user) {
  server.onPost('/auth/session').reply(200, {token: 'new-token', user});
  server.onGet('/me').reply(200, user);
  await pressControl('button', 'Sign in with Apple');
}

export async function signOut() {
  await pressControl('tab', 'Account');
  await pressControl('button', 'Sign out');
  await pressControl('button', 'Yes, sign out');
}

export async function startDraft() {
  await pressControl('button', /^Birthday/);
  fireEvent.changeText(screen.getByLabelText('What do you call them?'), 'Maya');
  await pressControl('button', 'Back');
  await advanceTime(PERSIST_DELAY_MS);
}
