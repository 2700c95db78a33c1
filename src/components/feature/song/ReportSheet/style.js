import {StyleSheet} from 'react-native';

export default StyleSheet.create({
  // Long text scrolls inside the field, so that the caret stays above the keyboard.
  commentInput: {maxHeight: 112},
});
