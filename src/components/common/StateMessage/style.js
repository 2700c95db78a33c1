import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from '../../../theme';

export default StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
  iconCircle: {
    padding: spacing.xl,
    marginBottom: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceSelected,
  },
  action: {minWidth: 200, marginTop: spacing.lg},
});
