import {StyleSheet} from 'react-native';

export default StyleSheet.create({
  // The extra point on the right keeps rounding from wrapping the word's last letter.
  clip: {
    position: 'absolute',
    top: 0,
    right: -1,
    bottom: 0,
    left: 0,
    overflow: 'hidden',
  },
});
