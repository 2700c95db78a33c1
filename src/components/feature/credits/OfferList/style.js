import {StyleSheet} from 'react-native';
import {spacing} from '../../../../theme';

export default StyleSheet.create({
  list: {gap: spacing.lg},
  section: {gap: spacing.sm},
  packs: {flexDirection: 'row', gap: spacing.sm},
});
