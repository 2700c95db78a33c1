import {StyleSheet} from 'react-native';
import {colors, spacing} from '../../../../theme';

export default StyleSheet.create({
  total: {
    alignItems: 'center',
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
  },
  unit: {marginTop: -spacing.sm},
  card: {gap: spacing.sm, paddingVertical: spacing.sm},
  buckets: {flexDirection: 'row', gap: spacing.md},
  bucket: {flex: 1, alignItems: 'center'},
  separator: {
    width: 1,
    marginVertical: spacing.xs,
    backgroundColor: colors.border,
  },
});
