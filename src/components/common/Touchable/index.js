import {useRef} from 'react';
import {Pressable} from 'react-native';
import styles from './style';

/**
 * The base of every control. It shows the pressed and disabled states, and ignores presses while
 * `isBusy` is true or a promise that `onPress` returned is pending.
 */
export default function Touchable({
  label,
  role = 'button',
  isBusy = false,
  isDisabled = false,
  onPress,
  style,
  ...props
}) {
  const isPending = useRef(false);

  function handlePress() {
    if (isBusy || isPending.current) {
      return;
    }
    const result = onPress();
    if (result?.finally) {
      isPending.current = true;
      result.finally(() => {
        isPending.current = false;
      });
    }
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={handlePress}
      style={({pressed}) => [
        style,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
      {...props}
    />
  );
}
