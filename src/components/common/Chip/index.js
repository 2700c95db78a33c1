import {View} from 'react-native';
import Text from '../Text';
import Touchable from '../Touchable';
import styles from './style';

/** One option inside a view whose role is "radiogroup", or "tablist" if `role` is "tab". */
export default function Chip({title, role = 'radio', isSelected, ...props}) {
  const state =
    role === 'tab'
      ? {'aria-selected': isSelected}
      : {'aria-checked': isSelected};
  return (
    <Touchable
      label={title}
      role={role}
      style={styles.touchTarget}
      {...state}
      {...props}>
      <View style={[styles.pill, isSelected && styles.selected]}>
        <Text
          variant={isSelected ? 'label' : 'bodySmall'}
          color={isSelected ? 'accentPale' : 'text'}>
          {title}
        </Text>
      </View>
    </Touchable>
  );
}
