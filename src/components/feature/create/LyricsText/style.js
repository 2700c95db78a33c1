import {StyleSheet} from 'react-native';
import {spacing} from '../../../../theme';

export default StyleSheet.create({
  lyrics: {gap: spacing.xxl},
  section: {gap: spacing.md},
});
