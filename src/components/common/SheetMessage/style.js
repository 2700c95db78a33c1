import {StyleSheet} from 'react-native';
import {spacing} from '../../../theme';

export default StyleSheet.create({
  // Nearer to the title above it than to the controls below it.
  message: {marginTop: -spacing.sm, marginBottom: spacing.sm},
});
