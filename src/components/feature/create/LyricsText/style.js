import {StyleSheet} from 'react-native';
import {spacing} from '../../../../theme';

export default StyleSheet.create({
  lyrics: {gap: spacing.xl},
  section: {gap: spacing.sm},
});
