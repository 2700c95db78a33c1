import {Pressable} from 'react-native';
import PROVIDER_NAMES from '../../../src/utils/providerNames';

export const APPLE_CREDENTIALS = {
  idToken: 'apple-id-token',
  nonce: 'raw-nonce',
  authorizationCode: 'authorization-code',
};
export const GOOGLE_CREDENTIALS = {idToken: 'google-id-token'};

function createProvider(id, credentials) {
  const label = `Sign in with ${PROVIDER_NAMES[id]}`;
  return {
    id,
    Button: ({onPress}) => (
      <Pressable role="button" aria-label={label} onPress={onPress} />
    ),
    requestCredentials: jest.fn(async () => credentials),
  };
}

export default function createSignIn() {
  return {
    providers: [
      createProvider('apple', APPLE_CREDENTIALS),
      createProvider('google', GOOGLE_CREDENTIALS),
    ],
  };
}
