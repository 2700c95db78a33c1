import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from '../../../../theme';

export default StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  iconCircle: {
    padding: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  texts: {flex: 1},
});
