import {StyleSheet} from 'react-native';
import {sizes, spacing} from '../../../../theme';
import {playerColors} from '../../../../theme/player';

export default StyleSheet.create({
  slider: {height: sizes.touchTarget},
  times: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: -spacing.sm,
    pointerEvents: 'none',
  },
  time: {color: playerColors.secondaryText, fontVariant: ['tabular-nums']},
});
