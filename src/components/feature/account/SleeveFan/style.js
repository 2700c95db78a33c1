import {StyleSheet} from 'react-native';
import {colors, radii} from '../../../../theme';

export default StyleSheet.create({
  fan: {
    flexGrow: 1,
    minHeight: 80,
    alignItems: 'center',
    justifyContent: 'center',
  },
  sleeve: {
    position: 'absolute',
    overflow: 'hidden',
    borderRadius: radii.sm,
    boxShadow: `0 12px 32px ${colors.scrim}`,
  },
});
