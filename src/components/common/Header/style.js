import {StyleSheet} from 'react-native';
import {sizes, spacing} from '../../../theme';

export default StyleSheet.create({
  header: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
  },
  leading: {minWidth: sizes.button},
  center: {flex: 1},
  trailing: {minWidth: sizes.button, alignItems: 'flex-end'},
});
