import {StyleSheet} from 'react-native';
import {spacing} from '../../../../theme';

export default StyleSheet.create({
  content: {flexGrow: 1, justifyContent: 'center'},
  tabs: {flexDirection: 'row', gap: spacing.xs},
});
