import {StyleSheet} from 'react-native';
import {spacing} from '../../../../theme';

export default StyleSheet.create({
  // The seek bar's touch target already supplies the gap above it.
  controls: {marginTop: -spacing.lg},
});
