import Bell from 'lucide-react-native/icons/bell';
import {Switch, View} from 'react-native';
import {getErrorMessage} from '../../../../api/errors';
import {useUpdateProfileMutation} from '../../../../api/profile';
import useHasLargeText from '../../../../hooks/useHasLargeText';
import usePushPermission from '../../../../hooks/usePushPermission';
import {colors, sizes} from '../../../../theme';
import Button from '../../../common/Button';
import Card from '../../../common/Card';
import rowStyles from '../../../common/ListRow/style';
import Text from '../../../common/Text';
import {showToast} from '../../../common/Toaster';
import styles from './style';

const TITLE = 'Notifications';
const TRACK_COLORS = {false: colors.inputBorder, true: colors.accent};

function DeniedPermissionHelp({onOpenSettings}) {
  return (
    <View style={styles.help}>
      <Text variant="bodySmall" color="accentPale">
        Your phone is blocking Keepsong's notifications. Until you allow them,
        check your Library for finished songs.
      </Text>
      <Button
        variant="compact"
        title="Open Settings"
        onPress={onOpenSettings}
      />
    </View>
  );
}

export default function NotificationSetting({profile}) {
  const hasLargeText = useHasLargeText();
  const {permission, requestPermission, openSettings} = usePushPermission();
  const {mutate, isPending, variables} = useUpdateProfileMutation();
  const {notifyOnReady} = isPending ? variables : profile;

  function handleChange(isOn) {
    mutate(
      {notifyOnReady: isOn},
      {onError: error => showToast(getErrorMessage(error), 'error')},
    );
    if (isOn) {
      requestPermission();
    }
  }

  return (
    <Card style={styles.card}>
      <View style={[rowStyles.row, hasLargeText && styles.wrappedRow]}>
        <Bell color={colors.accentLight} size={sizes.icon} />
        <View style={[rowStyles.texts, hasLargeText && styles.wideTexts]}>
          <Text variant="bodyStrong">{TITLE}</Text>
          <Text variant="caption" color="textSecondary">
            When a song is ready
          </Text>
        </View>
        <Switch
          aria-label={TITLE}
          value={notifyOnReady}
          trackColor={TRACK_COLORS}
          thumbColor={colors.text}
          ios_backgroundColor={TRACK_COLORS.false}
          onValueChange={handleChange}
        />
      </View>
      {notifyOnReady && permission === 'denied' && (
        <DeniedPermissionHelp onOpenSettings={openSettings} />
      )}
    </Card>
  );
}
