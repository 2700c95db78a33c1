import {StyleSheet} from 'react-native';
import {colors, spacing} from '../../../../theme';

export default StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    padding: spacing.sm,
  },
  selected: {
    borderColor: colors.accentLight,
    backgroundColor: colors.surfaceSelected,
  },
});
