import {StyleSheet} from 'react-native';
import {colors, radii, sizes, spacing} from '../../../theme';

export default StyleSheet.create({
  touchTarget: {minHeight: sizes.touchTarget, paddingVertical: 3},
  pill: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  selected: {
    borderColor: colors.accentLight,
    backgroundColor: colors.surfaceSelected,
  },
});
