import {StyleSheet} from 'react-native';
import {sizes, spacing} from '../../../../theme';

export default StyleSheet.create({
  control: {justifyContent: 'center'},
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingRight: spacing.md,
    paddingVertical: spacing.sm,
  },
  text: {flex: 1},
  iconSlot: {width: sizes.icon},
  removeButton: {position: 'absolute', right: 0},
});
