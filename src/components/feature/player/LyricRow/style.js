import {StyleSheet} from 'react-native';
import {colors, radii, sizes, spacing} from '../../../../theme';
import {playerColors} from '../../../../theme/player';

export default StyleSheet.create({
  sectionTitle: {
    marginTop: spacing.md,
    color: playerColors.secondaryText,
    fontSize: 12,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
  line: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 5,
    paddingVertical: 9,
  },
  largeLine: {columnGap: 7, paddingVertical: spacing.md},
  word: {maxWidth: '100%'},
  interlude: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingVertical: spacing.lg,
  },
  dot: {
    width: 10,
    height: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
});
