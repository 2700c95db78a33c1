import {StyleSheet} from 'react-native';
import {spacing} from '../../../theme';

export default StyleSheet.create({
  group: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm},
});
