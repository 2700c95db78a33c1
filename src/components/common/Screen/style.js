import {StyleSheet} from 'react-native';
import {colors, spacing} from '../../../theme';

export default StyleSheet.create({
  screen: {flex: 1, backgroundColor: colors.background},
  body: {flex: 1},
  scrollContent: {flexGrow: 1},
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xl,
  },
  footer: {backgroundColor: colors.background},
  footerFade: {top: -spacing.lg, height: spacing.lg},
  footerContent: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
});
