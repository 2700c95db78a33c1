import {StyleSheet} from 'react-native';
import {colors} from '../../../../theme';

export default StyleSheet.create({
  card: {paddingVertical: 0},
  lastRow: {borderTopWidth: 1, borderColor: colors.border},
});
