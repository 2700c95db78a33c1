import {useNavigation} from '@react-navigation/native';
import Coins from 'lucide-react-native/icons/coins';
import Disc from 'lucide-react-native/icons/disc-3';
import {View} from 'react-native';
import {useBalance} from '../../../api/credits';
import ROUTES from '../../../navigator/routes';
import {colors, sizes} from '../../../theme';
import formatCredits from '../../../utils/formatCredits';
import Text from '../Text';
import Touchable from '../Touchable';
import styles from './style';

/** The top bar of a tab: the wordmark and the credit balance. */
export default function BrandHeader() {
  const navigation = useNavigation();
  const balance = useBalance();
  return (
    <View style={styles.header}>
      <Disc color={colors.accentLight} size={sizes.iconLarge} />
      <Text
        variant="cardTitle"

        allowFontScaling={false}
        numberOfLines={1}
        style={styles.wordmark}>
        Keepsong
      </Text>
      {balance !== undefined && (
        <Touchable
          label={`Balance: ${formatCredits(balance)}`}
          style={styles.touchTarget}
          onPress={() => navigation.navigate(ROUTES.credits)}>
          <View style={styles.pill}>
            <Coins color={colors.accentPale} size={sizes.iconSmall} />
            <Text variant="label">{formatCredits(balance)}</Text>
          </View>
        </Touchable>
      )}
    </View>
  );
}
