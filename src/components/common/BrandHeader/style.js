import {StyleSheet} from 'react-native';
import {colors, radii, sizes, spacing} from '../../../theme';

export default StyleSheet.create({
  header: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
  wordmark: {flex: 1},
  touchTarget: {minHeight: sizes.touchTarget, justifyContent: 'center'},
  pill: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.accentLight,
    backgroundColor: colors.surfaceSelected,
  },
});
