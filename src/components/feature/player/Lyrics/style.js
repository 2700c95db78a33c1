import {StyleSheet} from 'react-native';
import {spacing} from '../../../../theme';

export default StyleSheet.create({
  container: {position: 'absolute', inset: 0},
  compact: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: 64,
  },
  expanded: {
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.lg,
    paddingBottom: 240,
  },
  topFade: {height: spacing.xl},
  bottomFade: {top: 'auto', height: 48},
});
