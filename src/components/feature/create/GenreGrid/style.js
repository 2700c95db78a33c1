import {StyleSheet} from 'react-native';
import {radii, spacing, typography} from '../../../../theme';

export default StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    overflow: 'hidden',
    borderRadius: radii.md,
  },
  label: {fontSize: typography.caption.fontSize},
});
