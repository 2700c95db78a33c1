import {StyleSheet} from 'react-native';
import {spacing} from '../../../../theme';
import {playerColors} from '../../../../theme/player';

export default StyleSheet.create({
  message: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xl,
  },
  skeleton: {gap: spacing.lg, padding: spacing.lg},
  skeletonBlock: {backgroundColor: playerColors.outline},
});
