import {StyleSheet} from 'react-native';
import {sizes, spacing} from '../../../../theme';

export default StyleSheet.create({
  row: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -spacing.sm,
  },
  texts: {flex: 1, paddingLeft: spacing.md, paddingVertical: spacing.sm},
  trailingIcon: {width: sizes.touchTarget, alignItems: 'center'},
});
