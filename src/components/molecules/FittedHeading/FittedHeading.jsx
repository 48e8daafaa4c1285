import { useState } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/atoms/Text/Text';
import { MAX_FONT_SCALES, useTheme, useWindowLayout } from '@/theme';

// The advance of a capital in the display font, with its letter spacing.
const CAPITAL_WIDTH_EM = 0.76;
const MIN_RENDERED_FONT_SIZE = 15;

function getLongestWordLength(text) {
  return Math.max(...text.split(/[\s-]/).map(word => word.length));
}

/**
 * A heading for a name that a user chose. The font of `variant` shrinks until
 * the longest word of `text` fits on one line. adjustsFontSizeToFit cannot do
 * this: it accepts a line break inside a word.
 */
export function FittedHeading({ variant, text }) {
  const { fontSize, lineHeight } = useTheme().typography[variant];
  const { fontScale } = useWindowLayout();
  const [width, setWidth] = useState(Infinity);
  const renderedSize = fontSize * Math.min(fontScale, MAX_FONT_SCALES[variant]);
  const fittingSize = Math.max(
    width / (getLongestWordLength(text) * CAPITAL_WIDTH_EM),
    MIN_RENDERED_FONT_SIZE,
  );
  const scale = Math.min(fittingSize / renderedSize, 1);

  return (
    <View onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      <Text
        role="heading"
        variant={variant}
        style={{ fontSize: fontSize * scale, lineHeight: lineHeight * scale }}
      >
        {text}
      </Text>
    </View>
  );
}
