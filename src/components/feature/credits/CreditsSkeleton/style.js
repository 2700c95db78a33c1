import {StyleSheet} from 'react-native';
import {radii, spacing} from '../../../../theme';

export default StyleSheet.create({
  record: {
    alignSelf: 'center',
    width: 192,
    borderRadius: 0,
    borderTopLeftRadius: radii.pill,
    borderTopRightRadius: radii.pill,
  },
  sections: {gap: spacing.sm, marginTop: spacing.xs},
  title: {width: '40%', marginTop: spacing.md},
  packs: {flexDirection: 'row'},
  pack: {flex: 1},
});
