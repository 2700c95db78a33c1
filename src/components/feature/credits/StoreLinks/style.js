import {StyleSheet} from 'react-native';
import {colors, spacing} from '../../../../theme';

export default StyleSheet.create({
  card: {marginBottom: spacing.md, paddingVertical: 0},
  lastRow: {borderTopWidth: 1, borderColor: colors.border},
});
