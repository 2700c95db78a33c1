import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from '../../../../theme';

export default StyleSheet.create({
  preview: {
    maxWidth: '100%',
    alignSelf: 'center',
    borderRadius: radii.md,
    // The outline separates a dark sleeve from the dark screen.
    boxShadow: `0 0 0 1px ${colors.inputBorder}`,
  },
  sources: {flexDirection: 'row', gap: spacing.sm},
});
