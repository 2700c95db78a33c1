import {StyleSheet} from 'react-native';
import {spacing} from '../../theme';

export default StyleSheet.create({
  header: {gap: spacing.sm, paddingVertical: spacing.sm},
});
