import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from '../../../theme';

export default StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  error: {backgroundColor: colors.surfaceError},
  row: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  column: {flex: 1},
  message: {paddingVertical: spacing.md},
  messageInRow: {flex: 1},
  actionInColumn: {
    alignSelf: 'flex-start',
    marginTop: -spacing.lg,
    marginLeft: -spacing.xs,
    marginBottom: spacing.xs,
  },
});
