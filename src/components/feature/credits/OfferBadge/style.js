import {StyleSheet} from 'react-native';
import {colors, fonts, radii, spacing} from '../../../../theme';

export default StyleSheet.create({
  pill: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 1,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.accentDark,
    backgroundColor: colors.surfaceSelected,
  },
  title: {fontFamily: fonts.semibold},
});
