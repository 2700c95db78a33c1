import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import {spacing} from '../../../theme';
import Notice from '../Notice';
import styles from './style';

function renderToast({type, text1}) {
  return text1 ? (
    <Notice tone={type} message={text1} style={styles.toast} />
  ) : null;
}

const CONFIG = {success: renderToast, error: renderToast, info: renderToast};

/** `tone` is a key of CONFIG. */
export function showToast(message, tone = 'success') {
  Toast.show({type: tone, text1: message});
}

export default function Toaster() {
  const insets = useSafeAreaInsets();
  return <Toast config={CONFIG} topOffset={insets.top + spacing.sm} />;
}
