import {useState} from 'react';
import {View} from 'react-native';
import Button from '../../../common/Button';
import Sheet from '../../../common/Sheet';
import styles from './style';

// Mounted each time the sheet opens, which discards an unconfirmed date.
function DateForm({DateInput, initialDate, onConfirm}) {
  const [date, setDate] = useState(initialDate);
  return (
    <>
      <View style={styles.input}>
        <DateInput value={date} onChange={setDate} />
      </View>
      <Button title="Set date" onPress={() => onConfirm(date)} />
    </>
  );
}

/** Presents an inline `DateInput`, which takes `value` and `onChange(date)`, in a sheet. */
export default function DateSheet({
  DateInput,
  value,
  onConfirm,
  ...sheetProps
}) {
  return (
    <Sheet {...sheetProps}>
      <DateForm
        DateInput={DateInput}
        initialDate={value}
        onConfirm={onConfirm}
      />
    </Sheet>
  );
}
