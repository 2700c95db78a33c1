import {StyleSheet} from 'react-native';
import {spacing} from '../../theme';

export default StyleSheet.create({
  content: {paddingHorizontal: spacing.xl, paddingBottom: 0},
  wordmark: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  headings: {gap: spacing.sm, marginTop: 'auto', marginBottom: spacing.sm},
  actions: {gap: spacing.sm},
});
