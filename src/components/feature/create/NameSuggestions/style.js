import {StyleSheet} from 'react-native';
import {spacing} from '../../../../theme';

export default StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginHorizontal: -spacing.xs,
    marginTop: -spacing.xs,
    marginBottom: -spacing.sm,
  },
  link: {maxWidth: '100%'},
});
