import {StyleSheet} from 'react-native';
import {radii, sizes, spacing} from '../../../../theme';

export default StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', gap: spacing.lg},
  avatar: {
    width: sizes.button,
    height: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.pill,
  },
  texts: {flex: 1},
});
