import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {View} from 'react-native';
import useAnnouncement from '../../../hooks/useAnnouncement';
import useHasLargeText from '../../../hooks/useHasLargeText';
import {colors, sizes} from '../../../theme';
import Button from '../Button';
import Text from '../Text';
import styles from './style';

const TONES = {
  info: {Icon: Info, color: colors.accentLight},
  offline: {Icon: WifiOff, color: colors.accentLight},
  success: {Icon: CircleCheck, color: colors.success},
  error: {Icon: CircleAlert, color: colors.error},
};

/** An inline message. `tone` is a key of TONES, and `action` holds the props of a Button. */
export default function Notice({
  tone = 'info',
  message,
  action,
  style,
  ...props
}) {
  const hasLargeText = useHasLargeText();
  const {Icon, color} = TONES[tone];
  const isError = tone === 'error';
  useAnnouncement(message);

  return (
    <View
      role={isError ? 'alert' : 'status'}
      style={[styles.notice, isError && styles.error, style]}
      {...props}>
      <Icon color={color} size={sizes.icon} />
      <View style={hasLargeText ? styles.column : styles.row}>
        <Text
          variant="bodySmall"
          style={[styles.message, !hasLargeText && styles.messageInRow]}>
          {message}
        </Text>
        {action && (
          <Button
            variant="link"
            style={hasLargeText && styles.actionInColumn}
            {...action}
          />
        )}
      </View>
    </View>
  );
}
