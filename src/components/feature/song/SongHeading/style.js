import {StyleSheet} from 'react-native';
import {radii} from '../../../../theme';
import {playerColors} from '../../../../theme/player';

export default StyleSheet.create({
  cover: {
    alignSelf: 'center',
    maxWidth: '100%',
    borderRadius: radii.md,
    boxShadow: `0 16px 40px ${playerColors.shadow}`,
  },
  subtitle: {color: playerColors.secondaryText},
});
