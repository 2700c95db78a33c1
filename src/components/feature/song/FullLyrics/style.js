import {StyleSheet} from 'react-native';
import {spacing} from '../../../../theme';
import {playerColors} from '../../../../theme/player';

export default StyleSheet.create({
  screen: {flex: 1},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.xl,
    paddingRight: spacing.md,
    paddingVertical: spacing.sm,
  },
  cover: {width: 52},
  titles: {flex: 1},
  subtitle: {color: playerColors.secondaryText},
  lyrics: {flex: 1},
  controls: {paddingHorizontal: spacing.xl, paddingBottom: spacing.sm},
});
