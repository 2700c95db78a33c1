import {View} from 'react-native';
import Text from '../../../common/Text';
import styles from './style';

export default function SectionTitle({title, note}) {
  return (
    <View style={styles.row}>
      <Text role="heading" variant="sectionTitle" color="heading">
        {title}
      </Text>
      {note && (
        <Text variant="caption" color="textSecondary">
          {note}
        </Text>
      )}
    </View>
  );
}
