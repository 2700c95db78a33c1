import Disc from 'lucide-react-native/icons/disc-3';
import {View} from 'react-native';
import LegalLinks from '../../components/common/LegalLinks';
import Screen from '../../components/common/Screen';
import Text from '../../components/common/Text';
import ProviderButtons from '../../components/feature/account/ProviderButtons';
import SignInBackdrop from '../../components/feature/account/SignInBackdrop';
import SignInNotice from '../../components/feature/account/SignInNotice';
import SleeveFan from '../../components/feature/account/SleeveFan';
import useHasLargeText from '../../hooks/useHasLargeText';
import useSignIn from '../../hooks/useSignIn';
import {colors, sizes} from '../../theme';
import styles from './SignIn.style';

export default function SignInScreen() {
  const hasLargeText = useHasLargeText();
  const {attempt, signInWith} = useSignIn();
  return (
    <Screen
      background={<SignInBackdrop />}
      alwaysBounceVertical={false}
      contentStyle={styles.content}>
      <View style={styles.wordmark}>
        <Disc color={colors.heading} size={sizes.iconLarge} />
        <Text variant="cardTitle" allowFontScaling={false}>
          Keepsong
        </Text>
      </View>
      {!hasLargeText && <SleeveFan />}
      <View style={styles.headings}>
        <Text role="heading" variant="hero">
          {'Say it with\na song.'}
        </Text>
        <Text color="heading">
          Their name, your memories,{hasLargeText ? ' ' : '\n'}three minutes to
          keep.
        </Text>
      </View>
      <SignInNotice attempt={attempt} onRetry={signInWith} />
      <View style={styles.actions}>
        <ProviderButtons
          isBusy={attempt?.status === 'pending'}
          onSelect={signInWith}
        />
        <LegalLinks />
      </View>
    </Screen>
  );
}
