import {StyleSheet} from 'react-native';

export default StyleSheet.create({
  input: {minHeight: 48},
});
