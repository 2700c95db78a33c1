import {StyleSheet} from 'react-native';

export default StyleSheet.create({
  lyricsInput: {minHeight: 200},
});
