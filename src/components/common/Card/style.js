import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from '../../../theme';

export default StyleSheet.create({
  card: {
    padding: spacing.lg,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
});
