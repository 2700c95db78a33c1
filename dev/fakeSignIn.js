/**
 * The test login. Two storage keys control it: `dev:login` names the user, and `dev:signInResult`
 * may be "cancel" or "fail".
 */
import AsyncStorage from '@react-native-async-storage/async-storage';
import {StyleSheet} from 'react-native';
import Text from '../src/components/common/Text';
import Touchable from '../src/components/common/Touchable';
import {colors, radii, sizes} from '../src/theme';
import PROVIDER_NAMES from '../src/utils/providerNames';

const DEFAULT_LOGIN = 'developer';

async function requestCredentials() {
  const result = await AsyncStorage.getItem('dev:signInResult');
  if (result === 'fail') {
    throw new Error('dev:signInResult is "fail"');
  }
  if (result === 'cancel') {
    return null;
  }
  return {idToken: (await AsyncStorage.getItem('dev:login')) ?? DEFAULT_LOGIN};
}

function createProvider(id) {
  const title = `Sign in with ${PROVIDER_NAMES[id]}`;

  function Button({onPress}) {
    return (
      <Touchable label={title} style={styles.button} onPress={onPress}>
        <Text variant="sectionTitle" color="textOnAccent" align="center">
          {title}
        </Text>
      </Touchable>
    );
  }

  return {id, Button, requestCredentials};
}

export default function createFakeSignIn() {
  return {providers: Object.keys(PROVIDER_NAMES).map(createProvider)};
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
});
