import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent} from 'react';
import {Platform} from 'react-native';
import DateSheet from '../components/feature/create/DateSheet';

function DateWheel({value, onChange}) {
  return (
    <DateTimePicker
      mode="date"
      display="spinner"
      themeVariant="dark"
      value={value}
      onValueChange={(_, date) => onChange(date)}
    />
  );
}

function AndroidDateDialog({isOpen, value, onConfirm, onClose}) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value,
      onValueChange: (_, date) => onConfirm(date),
      onDismiss: onClose,
      onError: onClose,
    }),
  );

  useEffect(() => {
    if (isOpen) {
      openDialog();
    }
  }, [isOpen]);
  return null;
}

/**
 * The platform's date picker. Its props are `isOpen`, `title`, `value`, `onConfirm(date)` and
 * `onClose`. Both callbacks must set `isOpen` to false.
 */
export default function DatePicker(props) {
  return Platform.OS === 'android' ? (
    <AndroidDateDialog {...props} />
  ) : (
    <DateSheet DateInput={DateWheel} {...props} />
  );
}
