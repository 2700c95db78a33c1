import {View} from 'react-native';
import Chip from '../Chip';
import styles from './style';

/** One choice among `options`, each `{id, label}`, as chips that wrap. */
export default function ChipGroup({label, options, value, onChange, style}) {
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, style]}>
      {options.map(option => (
        <Chip
          key={option.label}
          title={option.label}
          isSelected={option.id === value}
          onPress={() => onChange(option.id)}
        />
      ))}
    </View>
  );
}
