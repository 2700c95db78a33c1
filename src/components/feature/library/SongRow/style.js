import {StyleSheet} from 'react-native';
import {colors, radii, sizes, spacing} from '../../../../theme';

export default StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: spacing.sm,
    paddingRight: spacing.xs,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  current: {
    borderColor: colors.accentDark,
    backgroundColor: colors.surfaceSelected,
  },
  songButton: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.sm,
    paddingVertical: spacing.sm,
  },
  cover: {width: 58},
  stackedCover: {marginVertical: spacing.sm},
  texts: {flex: 1, paddingLeft: spacing.md},
  statusIcon: {width: sizes.touchTarget, alignItems: 'center'},
});
