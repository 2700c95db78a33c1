import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from '../../../../theme';

export default StyleSheet.create({
  outline: {
    position: 'absolute',
    inset: 0,
    alignItems: 'flex-end',
    padding: spacing.xs,
    borderRadius: radii.md,
    borderWidth: 2,
    borderColor: colors.accentPale,
    pointerEvents: 'none',
  },
  badge: {
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.background,
  },
});
