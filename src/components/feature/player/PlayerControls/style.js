import {StyleSheet} from 'react-native';
import {radii, sizes} from '../../../../theme';

const centered = {alignItems: 'center', justifyContent: 'center'};

export default StyleSheet.create({
  buttons: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  playButton: {
    ...centered,
    width: 72,
    height: 72,
    overflow: 'hidden',
    borderRadius: radii.pill,
  },
  skipButton: {
    ...centered,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
  },
  skipText: {position: 'absolute', fontSize: 10, lineHeight: 12},
});
