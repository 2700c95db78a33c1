import {StyleSheet} from 'react-native';
import {sizes, spacing} from '../../../../theme';

export default StyleSheet.create({
  row: {
    minHeight: 64,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'flex-end',
    marginRight: -spacing.sm,
  },
  texts: {flex: 1, paddingLeft: spacing.md, paddingVertical: spacing.sm},
  // Leaves room for one button, so that a second wraps instead of breaking a word.
  wideTexts: {minWidth: 212},
  trailingIcon: {width: sizes.touchTarget, alignItems: 'center'},
});
