import {useEffect, useEffectEvent} from 'react';
import {BackHandler} from 'react-native';

/** While `isEnabled`, Android's back button calls `onPress` instead of leaving the screen. */
export default function useBackPress(isEnabled, onPress) {
  const handleBackPress = useEffectEvent(() => {
    onPress();
    return true;
  });

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () =>
      handleBackPress(),
    );
    return () => subscription.remove();
  }, [isEnabled]);
}
