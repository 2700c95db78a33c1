import {StyleSheet} from 'react-native';
import {spacing} from '../../theme';

export default StyleSheet.create({
  grid: {flexGrow: 1},
  skeleton: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md},
  skeletonTile: {flexGrow: 1, flexBasis: '40%'},
});
