import {View} from 'react-native';
import {colors} from '../../../theme';
import Button from '../Button';
import Text from '../Text';
import styles from './style';

const ICON_SIZE = 32;

/** A centred empty, error or offline state. `action` holds the props of a Button. */
export default function StateMessage({Icon, title, message, action}) {
  return (
    <View style={styles.container}>
      <View style={styles.iconCircle}>
        <Icon color={colors.accentPale} size={ICON_SIZE} strokeWidth={1.5} />
      </View>
      <Text role="heading" variant="subheading" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {message}
      </Text>
      {action && <Button style={styles.action} {...action} />}
    </View>
  );
}
