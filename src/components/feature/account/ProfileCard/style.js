import {StyleSheet} from 'react-native';
import {colors, radii, sizes, spacing} from '../../../../theme';

export default StyleSheet.create({
  card: {gap: spacing.lg},
  identity: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  avatar: {
    width: sizes.button,
    height: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.pill,
  },
  texts: {flex: 1},
  email: {
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});
