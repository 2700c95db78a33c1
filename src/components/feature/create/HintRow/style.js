import {StyleSheet} from 'react-native';
import {colors, spacing} from '../../../../theme';

export default StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    gap: spacing.sm,
  },
  field: {flexGrow: 1, flexBasis: 136},
  input: {paddingHorizontal: spacing.md, backgroundColor: colors.surfaceSunken},
  previewButton: {minWidth: 104, minHeight: 48},
  removableInput: {paddingRight: spacing.xxl},
  removeButton: {position: 'absolute', right: 0, bottom: 2},
});
