import {StyleSheet} from 'react-native';
import {colors, spacing} from '../../../theme';

export default StyleSheet.create({
  toast: {
    alignSelf: 'stretch',
    marginHorizontal: spacing.gutter,
    boxShadow: `0 4px 16px ${colors.scrim}`,
  },
});
