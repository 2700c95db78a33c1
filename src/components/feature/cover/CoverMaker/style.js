import {StyleSheet} from 'react-native';
import {colors, radii, sizes, spacing} from '../../../../theme';

export const THUMBNAIL_SIZE = 78;

export default StyleSheet.create({
  maker: {gap: spacing.md},
  strip: {flexGrow: 0, marginHorizontal: -spacing.gutter},
  stripContent: {flexGrow: 1, paddingHorizontal: spacing.gutter},
  options: {flexGrow: 1, flexDirection: 'row', justifyContent: 'space-between'},
  templates: {gap: spacing.sm},
  template: {alignItems: 'center', gap: spacing.xs},
  thumbnail: {overflow: 'hidden', borderRadius: radii.md},
  swatchRing: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    padding: 3,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.transparent,
  },
  selectedRing: {borderColor: colors.accentPale},
  swatch: {flex: 1, overflow: 'hidden', borderRadius: radii.pill},
});
