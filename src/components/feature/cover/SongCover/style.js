import {StyleSheet} from 'react-native';
import {colors, radii} from '../../../../theme';

export default StyleSheet.create({
  cover: {
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: radii.sm,
    backgroundColor: colors.border,
  },
});
