/** Mocks the native halves of both sign-in libraries, so that their JavaScript runs as shipped. */
import {NativeModules} from 'react-native';

NativeModules.RNAppleAuthModule = {
  isSupported: true,
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  performRequest: jest.fn(async () => ({
    identityToken: 'apple-id-token',
    nonce: 'raw-nonce',
    authorizationCode: 'authorization-code',
  })),
};

NativeModules.RNGoogleSignin = {
  getConstants: () => ({SIGN_IN_CANCELLED: '12501', BUTTON_SIZE_WIDE: 1}),
  configure: jest.fn(async () => {}),
  playServicesAvailable: jest.fn(async () => true),
  signIn: jest.fn(async () => ({idToken: 'google-id-token'})),
  signOut: jest.fn(async () => null),
};
