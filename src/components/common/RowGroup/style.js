import {StyleSheet} from 'react-native';
import {colors} from '../../../theme';

export default StyleSheet.create({
  card: {paddingVertical: 0},
  separator: {borderTopWidth: 1, borderTopColor: colors.border},
});
