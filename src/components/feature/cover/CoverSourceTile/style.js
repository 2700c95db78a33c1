import {StyleSheet} from 'react-native';
import {colors, spacing} from '../../../../theme';

export default StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '28%',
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
