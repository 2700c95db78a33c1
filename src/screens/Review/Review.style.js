import {StyleSheet} from 'react-native';
import {spacing} from '../../theme';

export default StyleSheet.create({
  content: {gap: spacing.md},
  locked: {pointerEvents: 'none'},
  titleRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  titleColumn: {alignItems: 'flex-start', gap: spacing.md},
  titleInRow: {flex: 1},
  titleInColumn: {alignSelf: 'stretch'},
});
