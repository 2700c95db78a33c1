import {StyleSheet} from 'react-native';
import {colors, radii, sizes, spacing} from '../../../theme';

const fullSize = {
  minHeight: sizes.button,
  paddingHorizontal: spacing.xl,
  paddingVertical: spacing.sm,
};

export default StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  primary: {
    ...fullSize,
    backgroundColor: colors.accent,
    borderWidth: 4,
    borderColor: colors.accentDark,
  },
  secondary: {
    ...fullSize,
    backgroundColor: colors.surface,
    borderWidth: 1.5,
    borderColor: colors.inputBorder,
  },
  destructive: {
    ...fullSize,
    backgroundColor: colors.surfaceError,
    borderWidth: 1.5,
    borderColor: colors.error,
  },
  compact: {
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.surfaceSelected,
    borderWidth: 1,
    borderColor: colors.accentLight,
  },
  link: {paddingHorizontal: spacing.xs},
  fill: {borderRadius: radii.pill},
  gloss: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.pill,
    boxShadow: `inset 0 0 6px 1px ${colors.highlight}`,
  },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  title: {flexShrink: 1},
});
