import {Children} from 'react';
import {View} from 'react-native';
import styles from './style';

/** Lays out its children in `columnCount` equal columns, `gap` points apart. */
export default function Grid({columnCount, gap, style, children, ...props}) {
  // Rounded down, so that a rounding error cannot wrap the last column.
  const width = `${Math.floor(10000 / columnCount) / 100}%`;
  return (
    <View style={[styles.grid, {margin: -gap / 2}, style]} {...props}>
      {Children.map(children, child => (
        <View style={{width, padding: gap / 2}}>{child}</View>
      ))}
    </View>
  );
}
