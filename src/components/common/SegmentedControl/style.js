import {StyleSheet} from 'react-native';
import {colors, radii, sizes, spacing} from '../../../theme';

export default StyleSheet.create({
  control: {
    flexDirection: 'row',
    padding: 2,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  segment: {
    flex: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.transparent,
  },
  selected: {
    borderColor: colors.accentLight,
    backgroundColor: colors.surfaceSelected,
  },
});
