import {StyleSheet} from 'react-native';
import {sizes, spacing} from '../../../theme';

export default StyleSheet.create({
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  texts: {flex: 1},
});
