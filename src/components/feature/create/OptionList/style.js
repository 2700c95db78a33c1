import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from '../../../../theme';

export default StyleSheet.create({
  list: {gap: spacing.sm},
  option: {
    gap: 2,
    padding: spacing.md,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceSunken,
  },
  selected: {
    borderColor: colors.accentLight,
    backgroundColor: colors.surfaceSelected,
  },
  titleRow: {flexDirection: 'row', alignItems: 'center'},
  title: {flex: 1},
});
