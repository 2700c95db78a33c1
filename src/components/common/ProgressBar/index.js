import {View} from 'react-native';
import styles from './style';

/** A decorative bar that is filled to `fraction`. A nearby text or control must state the value. */
export default function ProgressBar({fraction, color, style}) {
  return (
    <View style={[styles.track, style]}>
      <View
        style={[
          styles.fill,
          {width: `${100 * fraction}%`, backgroundColor: color},
        ]}
      />
    </View>
  );
}
