import {StyleSheet} from 'react-native';
import {colors, radii, sizes, spacing} from '../../../../theme';
import {playerColors} from '../../../../theme/player';

export default StyleSheet.create({
  dock: {paddingHorizontal: spacing.sm, paddingBottom: spacing.sm},
  fade: {top: -spacing.lg, height: spacing.lg},
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
    overflow: 'hidden',
    borderRadius: radii.md,
    backgroundColor: colors.accent,
  },
  songButton: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
  },
  cover: {
    width: sizes.touchTarget,
    boxShadow: `0 1px 4px ${playerColors.shadow}`,
  },
  texts: {flex: 1},
  playButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  positionBar: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    height: 3,
    backgroundColor: playerColors.trackOnAccent,
  },
});
