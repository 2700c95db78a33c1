import {StyleSheet, View} from 'react-native';
import {useServices} from '../../../context/ServicesContext';
import styles from './style';

const DIRECTIONS = {
  diagonal: {start: {x: 0, y: 0}, end: {x: 1, y: 1}},
  horizontal: {start: {x: 0, y: 0}, end: {x: 1, y: 0}},
  vertical: {start: {x: 0, y: 0}, end: {x: 0, y: 1}},
};

/** Fills its parent. It takes no children, because the native view can misplace them. */
export default function Gradient({direction = 'diagonal', style, ...props}) {
  const {LinearGradient} = useServices();
  return (
    <View style={[styles.container, style]}>
      <LinearGradient
        {...DIRECTIONS[direction]}
        {...props}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
