import { render, screen } from '@testing-library/react-native';
import { Dimensions, View } from 'react-native';
import { Icon } from './Icon';

const Glyph = props => <View testID="glyph" {...props} />;

test.each([
  { fontScale: 0.8, expectedSize: 20 },
  { fontScale: 1.3, expectedSize: 26 },
  { fontScale: 3, expectedSize: 30 },
  { fontScale: 3, maxFontScale: 1, expectedSize: 20 },
])(
  'draws size 20 as $expectedSize at fontScale $fontScale',
  ({ fontScale, maxFontScale, expectedSize }) => {
    Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });

    render(<Icon icon={Glyph} size={20} maxFontScale={maxFontScale} />);

    expect(
      screen.getByTestId('glyph', { includeHiddenElements: true }),
    ).toHaveProp('size', expectedSize);
  },
);
