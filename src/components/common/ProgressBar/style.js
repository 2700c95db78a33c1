import {StyleSheet} from 'react-native';
import {colors, radii} from '../../../theme';

export default StyleSheet.create({
  track: {
    height: 6,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.inputBorder,
  },
  fill: {height: '100%', borderRadius: radii.pill},
});
