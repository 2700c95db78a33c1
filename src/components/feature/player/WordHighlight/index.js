import {useEffect, useState} from 'react';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Text from '../../../common/Text';
import styles from './style';

const MAX_SWEEP_MS = 1200;

/**
 * A coloured copy of a word that is revealed from left to right while the word is sung. A clipping
 * view slides in as its text slides the opposite way, so the UI thread animates only transforms.
 */
export default function WordHighlight({word, variant, color}) {
  const [width, setWidth] = useState(0);
  const hiddenFraction = useSharedValue(1);
  const clipStyle = useAnimatedStyle(() => ({
    opacity: width > 0 ? 1 : 0,
    transform: [{translateX: -hiddenFraction.value * width}],
  }));
  const textStyle = useAnimatedStyle(() => ({
    transform: [{translateX: hiddenFraction.value * width}],
  }));

  useEffect(() => {
    hiddenFraction.value = withTiming(0, {
      duration: Math.min(1000 * (word.endSec - word.startSec), MAX_SWEEP_MS),
      easing: Easing.out(Easing.quad),
    });
  }, [hiddenFraction, word]);

  return (
    <Animated.View
      aria-hidden
      testID="sung-word"
      style={[styles.clip, clipStyle]}
      onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)}>
      <Animated.View style={textStyle}>
        <Text variant={variant} style={{color}}>
          {word.text}
        </Text>
      </Animated.View>
    </Animated.View>
  );
}
