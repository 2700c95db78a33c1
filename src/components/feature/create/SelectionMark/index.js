import Check from 'lucide-react-native/icons/check';
import {View} from 'react-native';
import {colors} from '../../../../theme';
import styles from './style';

/** The outline and tick that cover a selected tile. */
export default function SelectionMark() {
  return (
    <View style={styles.outline}>
      <View style={styles.badge}>
        <Check color={colors.text} size={12} strokeWidth={3} />
      </View>
    </View>
  );
}
