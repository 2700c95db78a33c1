import {Children} from 'react';
import {View} from 'react-native';
import Card from '../Card';
import styles from './style';

/** A card of ListRows with a separator between them. */
export default function RowGroup({children}) {
  return (
    <Card style={styles.card}>
      {Children.map(children, (row, index) => (
        <View style={index > 0 && styles.separator}>{row}</View>
      ))}
    </Card>
  );
}
