import {StyleSheet} from 'react-native';
import {spacing} from '../../../../theme';

export default StyleSheet.create({
  card: {gap: spacing.md},
  titleRow: {flexDirection: 'row', gap: spacing.md},
  title: {flex: 1},
  steps: {gap: spacing.md, marginTop: spacing.xs},
  step: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
});
