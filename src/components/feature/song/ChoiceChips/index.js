import {View} from 'react-native';
import Chip from '../../../common/Chip';
import styles from './style';

/** A radio group of chips. `options` is a list of `{value, title}`. */
export default function ChoiceChips({label, options, value, onChange, style}) {
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, style]}>
      {options.map(option => (
        <Chip
          key={option.title}
          title={option.title}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}
