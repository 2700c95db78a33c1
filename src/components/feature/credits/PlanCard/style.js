import {StyleSheet} from 'react-native';
import {spacing} from '../../../../theme';

export default StyleSheet.create({
  card: {gap: 2, paddingVertical: spacing.sm},
  topRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  titleInRow: {flex: 1},
  title: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
});
