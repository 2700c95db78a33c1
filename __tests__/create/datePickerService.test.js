import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import DatePicker from '../../src/services/DatePicker';
import ServicesProvider from '../support/ServicesProvider';

jest.mock('@react-native-community/datetimepicker', () => {
  const {View} = require('react-native');
  return {
    __esModule: true,
    default: props => <View testID="date-wheel" {...props} />,
    DateTimePickerAndroid: {open: jest.fn()},
  };
});

const PICKED_DATE = new Date(1987, 2, 14);

function openPicker(os) {
  jest.replaceProperty(Platform, 'OS', os);
  DateTimePickerAndroid.open.mockClear();
  const props = {
    isOpen: true,
    title: 'Date',
    value: new Date(),
    onConfirm: jest.fn(),
    onClose: jest.fn(),
  };
  render(<DatePicker {...props} />, {wrapper: ServicesProvider});
  return props;
}

test("iOS confirms the wheel's date with Set date", () => {
  const {onConfirm} = openPicker('ios');
  fireEvent(screen.getByTestId('date-wheel'), 'valueChange', {}, PICKED_DATE);

  fireEvent.press(screen.getByRole('button', {name: 'Set date'}));

  expect(onConfirm.mock.calls).toEqual([[PICKED_DATE]]);
});

test("Android confirms the dialog's date", () => {
  const {onConfirm} = openPicker('android');

  DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, PICKED_DATE);

  expect(onConfirm).toHaveBeenCalledWith(PICKED_DATE);
});

test('Android does not reopen the dialog on a re-render', () => {
  const props = openPicker('android');

  screen.rerender(<DatePicker {...props} value={new Date()} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});
