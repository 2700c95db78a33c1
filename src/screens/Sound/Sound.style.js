import {StyleSheet} from 'react-native';
import {spacing} from '../../theme';

export default StyleSheet.create({
  content: {gap: spacing.xs},
});
