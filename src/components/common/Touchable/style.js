import {StyleSheet} from 'react-native';
import {opacities} from '../../../theme';

export default StyleSheet.create({
  pressed: {opacity: opacities.pressed},
  disabled: {opacity: opacities.disabled},
});
