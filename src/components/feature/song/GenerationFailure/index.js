import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Coins from 'lucide-react-native/icons/coins';
import {View} from 'react-native';
import {colors, sizes} from '../../../../theme';
import Card from '../../../common/Card';
import Text from '../../../common/Text';
import styles from './style';

// Failures that the same request would meet again.
const REFUSAL_MESSAGES = {
  content_rejected: 'Some of the words go against our content rules.',
  unsupported_language: 'We can only sing in English for now.',
  lyrics_too_long: 'The lyrics are too long to fit in one song.',
  invalid_hint: "We couldn't follow one of the pronunciation hints.",
};
const MESSAGES = {
  ...REFUSAL_MESSAGES,
  timeout: 'The studio took too long, so we stopped it.',
};
const DEFAULT_MESSAGE = 'Something went wrong while we were making it.';

/** True if another try needs a different request. */
export function isRefused(version) {
  return version.errorCode in REFUSAL_MESSAGES;
}

export default function GenerationFailure({version}) {
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <CircleAlert color={colors.error} size={sizes.icon} />
        <Text role="heading" variant="cardTitle" style={styles.text}>
          This one didn't finish
        </Text>
      </View>
      <Text color="textSecondary">
        {MESSAGES[version.errorCode] ?? DEFAULT_MESSAGE}
      </Text>
      <View style={[styles.row, styles.refund]}>
        <Coins color={colors.success} size={sizes.icon} />
        <Text variant="label" color="success" style={styles.text}>
          Your credit is back.
        </Text>
      </View>
    </Card>
  );
}
