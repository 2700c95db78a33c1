import {StyleSheet} from 'react-native';
import {radii, sizes, spacing} from '../../../../theme';
import {playerColors} from '../../../../theme/player';

export default StyleSheet.create({
  touchTarget: {minHeight: sizes.touchTarget, justifyContent: 'center'},
  pill: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: playerColors.outline,
  },
  circle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
