import {render, screen} from '@testing-library/react-native';
import Screen from '../../src/components/common/Screen';
import Text from '../../src/components/common/Text';
import {typography} from '../../src/theme';
import ServicesProvider from '../support/ServicesProvider';

function getMaxFontSize(variant) {
  render(<Text variant={variant}>Sample</Text>);
  const {maxFontSizeMultiplier} = screen.getByText('Sample').props;
  return typography[variant].fontSize * maxFontSizeMultiplier;
}

test.each(['cardTitle', 'subheading', 'heading', 'title'])(
  'at the largest text size, a %s is larger than body text',
  variant => {
    expect(getMaxFontSize(variant)).toBeGreaterThan(getMaxFontSize('body'));
  },
);

test.each([
  ['Content', 2],
  ['Header', 1.3],
  ['Footer', 1.3],
])(
  "the text of a screen's %s grows to %d times its size",
  (part, expectedScale) => {
    render(
      <Screen header={<Text>Header</Text>} footer={<Text>Footer</Text>}>
        <Text>Content</Text>
      </Screen>,
      {wrapper: ServicesProvider},
    );

    expect(screen.getByText(part)).toHaveProp(
      'maxFontSizeMultiplier',
      expectedScale,
    );
  },
);
