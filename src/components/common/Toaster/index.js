import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import {spacing} from '../../../theme';
import Notice from '../Notice';
import styles from './style';

function renderToast({type, text1, isVisible, props: {action}}) {
  function runAction() {
    Toast.hide();
    action.onPress();
  }

  // The library keeps a hidden toast mounted, where a screen reader could still reach it.
  return text1 ? (
    <Notice
      aria-hidden={!isVisible}
      tone={type}
      message={text1}
      action={isVisible && action && {...action, onPress: runAction}}
      style={styles.toast}
    />
  ) : null;
}

const CONFIG = {success: renderToast, error: renderToast, info: renderToast};

/** `tone` is a key of CONFIG, and `action` holds the props of a Button. */
export function showToast(message, tone = 'success', action) {
  Toast.show({type: tone, text1: message, props: {action}});
}

export default function Toaster() {
  const insets = useSafeAreaInsets();
  return <Toast config={CONFIG} topOffset={insets.top + spacing.sm} />;
}
