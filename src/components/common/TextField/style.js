import {StyleSheet} from 'react-native';
import {colors, fonts, radii, spacing, typography} from '../../../theme';

export default StyleSheet.create({
  field: {gap: spacing.xs},
  labelRow: {flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm},
  label: {flex: 1},
  input: {
    minHeight: 48,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.md,
    borderWidth: 1.5,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
  },
  multiline: {minHeight: 88, textAlignVertical: 'top'},
  focused: {borderColor: colors.accentLight},
  invalid: {borderColor: colors.error},
});
