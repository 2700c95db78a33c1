import {StyleSheet} from 'react-native';
import {radii, spacing} from '../../../../theme';

export const ICON_SIZE = 36;
export const RINGS_SIZE = 364;
const ICON_INSET = spacing.lg;
const RINGS_OFFSET = ICON_INSET + ICON_SIZE / 2 - RINGS_SIZE / 2;

export default StyleSheet.create({
  tile: {
    flexGrow: 1,
    minHeight: 140,
    justifyContent: 'space-between',
    paddingLeft: spacing.md,
    paddingBottom: spacing.md,
    overflow: 'hidden',
    borderRadius: radii.md,
  },
  rings: {
    position: 'absolute',
    top: RINGS_OFFSET,
    right: RINGS_OFFSET,
    pointerEvents: 'none',
  },
  icon: {alignSelf: 'flex-end', margin: ICON_INSET},
});
