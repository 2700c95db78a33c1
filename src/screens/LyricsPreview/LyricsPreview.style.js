import {StyleSheet} from 'react-native';
import {spacing} from '../../theme';

export default StyleSheet.create({
  headerLink: {marginRight: spacing.xs},
  skeleton: {width: '85%', gap: spacing.md},
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  action: {flexGrow: 1},
  editor: {flex: 1, padding: spacing.gutter, paddingTop: spacing.sm},
  editorInput: {flex: 1, lineHeight: 24},
});
