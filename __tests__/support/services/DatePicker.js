import {View} from 'react-native';

/** A test picks a date with `fireEvent(screen.getByTestId('date-picker'), 'confirm', date)`. */
export default function DatePicker({isOpen, ...props}) {
  return isOpen ? <View testID="date-picker" {...props} /> : null;
}
