import {onlineManager} from '@tanstack/react-query';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {View} from 'react-native';
import App from '../../src/App';
import createAudio from './services/audio';
import createBilling from './services/billing';
import DatePicker from './services/DatePicker';
import createFiles from './services/files';
import createKeychain from './services/keychain';
import createPhotos from './services/photos';
import createPush from './services/push';
import createShare from './services/share';
import createSignIn from './services/signIn';

// Longer than the query persister's throttle.
export const PERSIST_DELAY_MS = 2000;

/** Returns mock services whose keychain holds a session. */
export function createServices() {
  return {
    DatePicker,
    LinearGradient: View,
    config: {apiUrl: 'https://api.example.com'},
    audio: createAudio(),
    billing: createBilling(),
    files: createFiles(),
    keychain: createKeychain(),
    photos: createPhotos(),
    push: createPush(),
    share: createShare(),
    signIn: createSignIn(),
  };
}

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Launches the whole app against the mock server, and returns its services. */
export async function renderApp(services = createServices()) {
  render(<App services={services} />);
  await advanceTime(0);
  return services;
}

export async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, {name}));
  await advanceTime(0);
}

export async function setOnline(isOnline) {
  act(() => onlineManager.setOnline(isOnline));
  await advanceTime(0);
}

/** Lets the app persist its state, and unmounts it. */
export async function quitApp() {
  await advanceTime(PERSIST_DELAY_MS);
  screen.unmount();
}
