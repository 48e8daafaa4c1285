import { fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';
import { FittedHeading } from './FittedHeading';

test.each([
  { text: 'Our family photographs', fontScale: 1, expectedSize: 28 },
  { text: 'Vasconcelos-Whitehouse', fontScale: 1, expectedSize: 28 },
  { text: 'The Featherstonehaughs', fontScale: 1, expectedSize: 20 },
  { text: 'The Featherstonehaughs', fontScale: 2, expectedSize: 15 },
  { text: 'x'.repeat(80), fontScale: 1, expectedSize: 15 },
])(
  'fits $text in 272 px with fontSize $expectedSize at fontScale $fontScale',
  ({ text, fontScale, expectedSize }) => {
    Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
    render(<FittedHeading variant="title" text={text} />);
    const heading = screen.getByRole('heading');

    fireEvent(heading, 'layout', { nativeEvent: { layout: { width: 272 } } });

    const { fontSize } = StyleSheet.flatten(heading.props.style);
    expect(Math.round(fontSize)).toBe(expectedSize);
  },
);
