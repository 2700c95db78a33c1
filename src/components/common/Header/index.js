import {useNavigation} from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import {View} from 'react-native';
import IconButton from '../IconButton';
import Text from '../Text';
import styles from './style';

/** The top bar of a pushed screen. `children` replace the title. */
export default function Header({title, trailing, children}) {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <View style={styles.leading}>
        <IconButton
          Icon={ChevronLeft}
          label="Back"
          onPress={navigation.goBack}
        />
      </View>
      <View style={styles.center}>
        {children ?? (
          <Text
            role="heading"
            variant="bodyStrong"
            align="center"
            numberOfLines={1}>
            {title}
          </Text>
        )}
      </View>
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}
