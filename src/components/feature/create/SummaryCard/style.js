import {StyleSheet} from 'react-native';
import {sizes, spacing} from '../../../../theme';

export default StyleSheet.create({
  card: {paddingTop: 2, paddingBottom: spacing.md},
  titleRow: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
  },
  title: {flex: 1},
  link: {marginRight: -spacing.sm},
  body: {gap: spacing.sm, marginTop: -spacing.xs},
});
