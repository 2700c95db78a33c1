import {StyleSheet} from 'react-native';
import {
  colors,
  fonts,
  radii,
  sizes,
  spacing,
  typography,
} from '../../../../theme';

export default StyleSheet.create({
  filters: {gap: spacing.sm},
  searchField: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
  },
  // The chips scroll to the screen's edges.
  chipScroller: {marginHorizontal: -spacing.gutter},
  chips: {flexWrap: 'nowrap', paddingHorizontal: spacing.gutter},
});
