import {StyleSheet} from 'react-native';
import {radii, spacing} from '../../../../theme';
import {playerColors} from '../../../../theme/player';

export default StyleSheet.create({
  card: {
    overflow: 'hidden',
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: playerColors.outline,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingTop: spacing.xs,
  },
  title: {flex: 1},
  lyrics: {minHeight: 216},
});
