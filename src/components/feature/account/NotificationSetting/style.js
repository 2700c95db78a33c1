import {StyleSheet} from 'react-native';
import {colors, spacing} from '../../../../theme';

export default StyleSheet.create({
  card: {paddingVertical: 0},
  // Together these move the switch to a line of its own.
  wrappedRow: {flexWrap: 'wrap', justifyContent: 'flex-end'},
  wideTexts: {minWidth: '80%'},
  help: {
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingTop: spacing.md,
    paddingBottom: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});
