import {StyleSheet} from 'react-native';

export default StyleSheet.create({
  // Long text scrolls inside its field, which keeps the counter and error in view.
  storyInput: {maxHeight: 176},
  lyricsInput: {height: 216},
});
