import {StyleSheet} from 'react-native';
import {spacing} from '../../../../theme';

export default StyleSheet.create({
  content: {paddingHorizontal: spacing.gutter, paddingBottom: spacing.xl},
  header: {gap: spacing.lg},
  footer: {paddingTop: spacing.sm},
});
