/** jest.config.js runs this file once with each platform's modules. */
import './support/mockNativeModules';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {AppRegistry, Platform} from 'react-native';
import {server, USER} from '../support/mockServer';
import {advanceTime, pressControl} from '../support/renderApp';

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
// Both entry points register the playback task, and a second registration warns.
jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation(() => {});

function loadRoot(entryPath) {
  require(entryPath);
  const [, getRoot] = registerComponent.mock.lastCall;
  return getRoot();
}

const ReleaseRoot = loadRoot('../../index');
const DebugRoot = loadRoot('../../dev/index');

beforeEach(() => {
  server.onPost('/auth/session').reply(200, {token: 'token', user: USER});
});

describe(`the release entry on ${Platform.OS}`, () => {
  test("shows the platform's provider buttons", async () => {
    render(<ReleaseRoot />);

    const buttons = await screen.findAllByTestId(/-sign-in$/);

    expect(buttons.map(({props}) => props.testID)).toEqual(
      Platform.select({
        ios: ['apple-sign-in', 'google-sign-in'],
        android: ['google-sign-in'],
      }),
    );
  });

  test('signs in at the server that .env names', async () => {
    render(<ReleaseRoot />);

    fireEvent.press(await screen.findByTestId('google-sign-in'));
    await advanceTime(0);

    expect(await screen.findByRole('tab', {name: 'Create'})).toBeSelected();
    expect(server.history.post[0].baseURL).toBe('https://api.example.com');
  });
});

test('the debug entry signs in at the computer that runs Metro', async () => {
  render(<DebugRoot />);

  await pressControl('button', 'Sign in with Google');

  expect(await screen.findByRole('tab', {name: 'Create'})).toBeSelected();
  expect(server.history.post[0].baseURL).toBe('http://192.0.2.7:8000');
});
