import {StyleSheet} from 'react-native';
import {spacing} from '../../../../theme';

export default StyleSheet.create({
  fields: {rowGap: spacing.lg, columnGap: spacing.md},
  row: {flexDirection: 'row'},
  column: {flex: 1},
});
