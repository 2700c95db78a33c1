import {
  appleAuth,
  AppleButton,
} from '@invertase/react-native-apple-authentication';
import {
  GoogleSignin,
  GoogleSigninButton,
} from '@react-native-google-signin/google-signin';
import {Platform, StyleSheet} from 'react-native';
import {sizes, spacing} from '../theme';

/**
 * @typedef {object} SignInProvider
 * @property {'apple' | 'google'} id
 * @property {Function} Button The provider's own button. Takes `onPress`.
 * @property {() => Promise<?object>} requestCredentials Resolves to the provider's fields of
 *   POST /auth/session, or to null if the user cancels.
 */

// Google's button has fixed corners and a margin for its shadow, so Apple's is shaped to match.
const APPLE_CORNER_RADIUS = 3;

async function requestAppleCredentials() {
  try {
    // The library generates the nonce, gives Apple its SHA-256 and returns the raw value.
    const {identityToken, nonce, authorizationCode} =
      await appleAuth.performRequest({
        requestedOperation: appleAuth.Operation.LOGIN,
        requestedScopes: [appleAuth.Scope.EMAIL],
      });
    return {idToken: identityToken, nonce, authorizationCode};
  } catch (error) {
    if (error.code === appleAuth.Error.CANCELED) {
      return null;
    }
    throw error;
  }
}

async function requestGoogleCredentials() {
  await GoogleSignin.hasPlayServices();
  const {type, data} = await GoogleSignin.signIn();
  if (type === 'cancelled') {
    return null;
  }
  // Otherwise the SDK keeps this account and signs the phone's next user in with it.
  await GoogleSignin.signOut();
  return {idToken: data.idToken};
}

function AppleSignInButton({onPress}) {
  return (
    <AppleButton
      buttonStyle={AppleButton.Style.WHITE}
      buttonType={AppleButton.Type.SIGN_IN}
      cornerRadius={APPLE_CORNER_RADIUS}
      style={styles.apple}
      testID="apple-sign-in"
      onPress={onPress}
    />
  );
}

function GoogleSignInButton({onPress}) {
  return (
    <GoogleSigninButton
      color={GoogleSigninButton.Color.Light}
      size={GoogleSigninButton.Size.Wide}
      style={styles.google}
      testID="google-sign-in"
      onPress={onPress}
    />
  );
}

const APPLE = {
  id: 'apple',
  Button: AppleSignInButton,
  requestCredentials: requestAppleCredentials,
};
const GOOGLE = {
  id: 'google',
  Button: GoogleSignInButton,
  requestCredentials: requestGoogleCredentials,
};

/** @returns {{providers: SignInProvider[]}} */
export default function createSignIn({googleWebClientId, googleIosClientId}) {
  GoogleSignin.configure({
    webClientId: googleWebClientId,
    iosClientId: googleIosClientId,
  });
  return {providers: Platform.OS === 'ios' ? [APPLE, GOOGLE] : [GOOGLE]};
}

const styles = StyleSheet.create({
  apple: {height: sizes.touchTarget, marginHorizontal: spacing.xs},
  google: {width: '100%'},
});
