import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from '../../../../theme';

export default StyleSheet.create({
  counter: {paddingRight: spacing.md},
  progress: {
    flexDirection: 'row',
    gap: spacing.xs,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.sm,
  },
  segment: {
    flex: 1,
    height: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.inputBorder,
  },
  reached: {backgroundColor: colors.accentLight},
});
