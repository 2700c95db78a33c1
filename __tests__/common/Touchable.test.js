import {fireEvent, render, screen} from '@testing-library/react-native';
import Touchable from '../../src/components/common/Touchable';

function pressTwice(props) {
  render(<Touchable label="Save" {...props} />);
  fireEvent.press(screen.getByRole('button'));
  fireEvent.press(screen.getByRole('button'));
}

test('ignores a second press while the first is pending', () => {
  const onPress = jest.fn(() => new Promise(() => {}));

  pressTwice({onPress});

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('accepts a second press after a synchronous handler', () => {
  const onPress = jest.fn();

  pressTwice({onPress});

  expect(onPress).toHaveBeenCalledTimes(2);
});

test('ignores presses while busy', () => {
  const onPress = jest.fn();

  pressTwice({onPress, isBusy: true});

  expect(onPress).not.toHaveBeenCalled();
});
