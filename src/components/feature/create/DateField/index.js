import {formatISO} from 'date-fns/formatISO';
import {parseISO} from 'date-fns/parseISO';
import Calendar from 'lucide-react-native/icons/calendar';
import X from 'lucide-react-native/icons/x';
import {useState} from 'react';
import {useController} from 'react-hook-form';
import {View} from 'react-native';
import {useServices} from '../../../../context/ServicesContext';
import {colors, sizes} from '../../../../theme';
import formatEventDate from '../../../../utils/formatEventDate';
import IconButton from '../../../common/IconButton';
import Text from '../../../common/Text';
import fieldStyles from '../../../common/TextField/style';
import Touchable from '../../../common/Touchable';
import styles from './style';

/** An optional form field whose value is an ISO date or null. */
export default function DateField({name, label, style}) {
  const {DatePicker} = useServices();
  const {value, onChange} = useController({name}).field;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const text = value ? formatEventDate(value) : 'Add a date';

  function confirmDate(date) {
    setIsPickerOpen(false);
    onChange(formatISO(date, {representation: 'date'}));
  }

  return (
    <View style={[fieldStyles.field, style]}>
      <Text variant="label">{label}</Text>
      <View style={styles.control}>
        <Touchable
          label={`${label}: ${text}`}
          style={[fieldStyles.input, styles.button]}
          onPress={() => setIsPickerOpen(true)}>
          <Text color={value ? 'text' : 'placeholder'} style={styles.text}>
            {text}
          </Text>
          <View style={styles.iconSlot}>
            {!value && (
              <Calendar color={colors.textSecondary} size={sizes.icon} />
            )}
          </View>
        </Touchable>
        {value && (
          <IconButton
            Icon={X}
            label="Remove the date"
            color="textSecondary"
            size={sizes.icon}
            style={styles.removeButton}
            onPress={() => onChange(null)}
          />
        )}
      </View>
      <DatePicker
        isOpen={isPickerOpen}
        title={label}
        value={value ? parseISO(value) : new Date()}
        onConfirm={confirmDate}
        onClose={() => setIsPickerOpen(false)}
      />
    </View>
  );
}
