import {StyleSheet} from 'react-native';

export default StyleSheet.create({
  input: {alignItems: 'center'},
});
