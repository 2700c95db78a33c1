import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from '../../../theme';

export default StyleSheet.create({
  container: {gap: spacing.sm},
  block: {borderRadius: radii.md, backgroundColor: colors.border},
});
