import CircleCheck from 'lucide-react-native/icons/circle-check';
import {View} from 'react-native';
import {colors, sizes} from '../../../../theme';
import Text from '../../../common/Text';
import Touchable from '../../../common/Touchable';
import styles from './style';

/** Selectable `options`, each with its description. */
export default function OptionList({label, options, value, onChange}) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.list}>
      {options.map(option => {
        const isSelected = option.id === value;
        return (
          <Touchable
            key={option.id}
            role="radio"
            label={`${option.label}. ${option.description}`}
            aria-checked={isSelected}
            style={[styles.option, isSelected && styles.selected]}
            onPress={() => onChange(option.id)}>
            <View style={styles.titleRow}>
              <Text
                variant="bodyStrong"
                color={isSelected ? 'accentPale' : 'text'}
                style={styles.title}>
                {option.label}
              </Text>
              {isSelected && (
                <CircleCheck color={colors.accentLight} size={sizes.icon} />
              )}
            </View>
            <Text
              variant="bodySmall"
              color={isSelected ? 'text' : 'textSecondary'}>
              {option.description}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
