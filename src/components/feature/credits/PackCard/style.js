import {StyleSheet} from 'react-native';
import {fonts, spacing} from '../../../../theme';

export default StyleSheet.create({
  card: {flex: 1, paddingHorizontal: spacing.xs, paddingVertical: spacing.sm},
  amount: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'center',
    columnGap: spacing.xs,
  },
  saving: {fontFamily: fonts.semibold},
});
