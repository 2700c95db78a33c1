import {View} from 'react-native';
import {maxFontScales} from '../../../theme';
import Text from '../Text';
import Touchable from '../Touchable';
import styles from './style';

/** One choice among a few `options`, each `{id, label}`. */
export default function SegmentedControl({label, options, value, onChange}) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.control}>
      {options.map(option => {
        const isSelected = option.id === value;
        return (
          <Touchable
            key={option.id}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            style={[styles.segment, isSelected && styles.selected]}
            onPress={() => onChange(option.id)}>
            <Text
              variant={isSelected ? 'label' : 'bodySmall'}
              color={isSelected ? 'accentPale' : 'text'}
              align="center"
              maxFontSizeMultiplier={maxFontScales.bar}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
