import {StyleSheet} from 'react-native';

export default StyleSheet.create({
  sleeve: {aspectRatio: 1, overflow: 'hidden'},
  box: {position: 'absolute'},
  imprint: {flexDirection: 'row', justifyContent: 'space-between'},
  centered: {justifyContent: 'center'},
});
