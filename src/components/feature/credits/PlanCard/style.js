import {StyleSheet} from 'react-native';
import {fonts, spacing} from '../../../../theme';

export default StyleSheet.create({
  card: {paddingVertical: spacing.sm},
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  badge: {fontFamily: fonts.semibold},
  price: {marginLeft: 'auto'},
});
