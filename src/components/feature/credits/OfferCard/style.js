import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from '../../../../theme';

export default StyleSheet.create({
  selected: {
    borderColor: colors.accentPale,
    backgroundColor: colors.accentPale,
  },
  fill: {borderRadius: radii.md - 1},
  check: {
    position: 'absolute',
    top: -spacing.sm,
    right: -spacing.sm,
    padding: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.accentLight,
  },
});
