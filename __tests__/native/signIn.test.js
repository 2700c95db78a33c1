import './support/mockSignInModules';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {NativeModules, Platform} from 'react-native';
import createSignIn from '../../src/services/signIn';

const {RNAppleAuthModule, RNGoogleSignin} = NativeModules;
const CONFIG = {googleWebClientId: 'web-id', googleIosClientId: 'ios-id'};

function getProvider(providerId) {
  return createSignIn(CONFIG).providers.find(({id}) => id === providerId);
}

function createNativeError(code) {
  return Object.assign(new Error(code), {code});
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
});

test.each([
  ['ios', ['apple', 'google']],
  ['android', ['google']],
])('%s offers %j', (platform, expectedIds) => {
  jest.replaceProperty(Platform, 'OS', platform);

  const {providers} = createSignIn(CONFIG);

  expect(providers.map(({id}) => id)).toEqual(expectedIds);
});

test.each(['apple', 'google'])("%s's button reports a press", providerId => {
  const {Button} = getProvider(providerId);
  const onPress = jest.fn();
  render(<Button onPress={onPress} />);

  fireEvent.press(screen.getByTestId(`${providerId}-sign-in`));

  expect(onPress).toHaveBeenCalledTimes(1);
});

describe('Apple', () => {
  test('returns the token, the raw nonce and the authorization code', async () => {
    expect(await getProvider('apple').requestCredentials()).toEqual({
      idToken: 'apple-id-token',
      nonce: 'raw-nonce',
      authorizationCode: 'authorization-code',
    });
  });

  test('asks for a nonce and the email, but not the name', async () => {
    await getProvider('apple').requestCredentials();

    expect(RNAppleAuthModule.performRequest).toHaveBeenCalledWith(
      expect.objectContaining({nonceEnabled: true, requestedScopes: [0]}),
    );
  });

  test('returns null if the user cancels', async () => {
    RNAppleAuthModule.performRequest.mockRejectedValueOnce(
      createNativeError('1001'),
    );

    expect(await getProvider('apple').requestCredentials()).toBeNull();
  });

  test('rejects on any other error', async () => {
    const error = createNativeError('1004');
    RNAppleAuthModule.performRequest.mockRejectedValueOnce(error);

    await expect(getProvider('apple').requestCredentials()).rejects.toBe(error);
  });
});

describe('Google', () => {
  test('is configured with both client ids', () => {
    createSignIn(CONFIG);

    expect(RNGoogleSignin.configure).toHaveBeenCalledWith({
      webClientId: 'web-id',
      iosClientId: 'ios-id',
    });
  });

  test('returns the token and leaves no account in the SDK', async () => {
    const credentials = await getProvider('google').requestCredentials();

    expect(credentials).toEqual({idToken: 'google-id-token'});
    expect(RNGoogleSignin.signOut).toHaveBeenCalled();
  });

  test('returns null if the user cancels', async () => {
    RNGoogleSignin.signIn.mockRejectedValueOnce(createNativeError('12501'));

    expect(await getProvider('google').requestCredentials()).toBeNull();
  });
});
