import {StyleSheet} from 'react-native';
import {sizes} from '../../../theme';

export default StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
