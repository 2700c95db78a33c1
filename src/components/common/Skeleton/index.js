import {useEffect} from 'react';
import {View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import styles from './style';

const PULSE_DURATION_MS = 800;
const MIN_OPACITY = 0.45;

/** Pulsing blocks, one for each of `heights`. Reanimated stops the pulse under Reduce Motion. */
export default function Skeleton({heights, style, blockStyle}) {
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({opacity: opacity.value}));

  useEffect(() => {
    opacity.value = withRepeat(
      withTiming(MIN_OPACITY, {duration: PULSE_DURATION_MS}),
      -1,
      true,
    );
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.container, style, animatedStyle]}>
      {heights.map((height, index) => (
        <View key={index} style={[styles.block, {height}, blockStyle]} />
      ))}
    </Animated.View>
  );
}
