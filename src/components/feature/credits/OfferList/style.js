import {StyleSheet} from 'react-native';
import {spacing} from '../../../../theme';

export default StyleSheet.create({
  list: {gap: spacing.lg},
  section: {gap: spacing.sm},
  packColumn: {gap: spacing.xl, marginBottom: spacing.xs},
  packInRow: {flex: 1},
  packRow: {flexDirection: 'row', gap: spacing.sm, marginBottom: spacing.xs},
});
