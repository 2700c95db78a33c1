import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {BackHandler} from 'react-native';
import Sheet from '../../src/components/common/Sheet';
import Touchable from '../../src/components/common/Touchable';
import {SheetProvider, SheetUnderlay} from '../../src/context/SheetContext';

function ScreenWithSheet(props) {
  return (
    <SheetProvider>
      <SheetUnderlay>
        <Touchable label="On the screen" />
      </SheetUnderlay>
      <Sheet title="Options" {...props} />
    </SheetProvider>
  );
}

function listReachableButtons() {
  return screen
    .getAllByRole('button')
    .map(({props}) => props.accessibilityLabel);
}

test('a screen reader reaches only the sheet while it is open', () => {
  render(<ScreenWithSheet isOpen />);

  expect(listReachableButtons()).toEqual(['Close']);
});

test('a screen reader reaches the screen again once the sheet closes', () => {
  render(<ScreenWithSheet isOpen />);

  screen.rerender(<ScreenWithSheet isOpen={false} />);

  expect(listReachableButtons()).toEqual(['On the screen']);
});

test('the Close button closes the sheet', () => {
  const onClose = jest.fn();
  render(<ScreenWithSheet isOpen onClose={onClose} />);

  fireEvent.press(screen.getByRole('button', {name: 'Close'}));

  expect(onClose).toHaveBeenCalledTimes(1);
});

test("Android's back button closes the sheet", () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const onClose = jest.fn();
  render(<ScreenWithSheet isOpen onClose={onClose} />);
  const [, pressBack] = addListener.mock.lastCall;

  act(() => {
    pressBack();
  });

  expect(onClose).toHaveBeenCalledTimes(1);
});
