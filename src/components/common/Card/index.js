import {View} from 'react-native';
import styles from './style';

export default function Card({style, ...props}) {
  return <View style={[styles.card, style]} {...props} />;
}
