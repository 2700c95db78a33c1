import {View} from 'react-native';
import {maxFontScales} from '../../../../theme';
import Text from '../../../common/Text';
import styles from './style';

export default function OfferBadge({title, style}) {
  return (
    <View style={[styles.pill, style]}>
      <Text
        variant="footnote"
        color="accentPale"
        maxFontSizeMultiplier={maxFontScales.bar}
        style={styles.title}>
        {title}
      </Text>
    </View>
  );
}
