import {StyleSheet} from 'react-native';

export default StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', alignContent: 'stretch'},
});
