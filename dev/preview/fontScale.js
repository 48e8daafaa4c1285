import { Dimensions, StyleSheet, Text, TextInput } from 'react-native';

function getScaledStyle(props, fontScale) {
  const { allowFontScaling = true, maxFontSizeMultiplier, style } = props;
  const { fontSize, lineHeight } = StyleSheet.flatten(style) ?? {};
  const multiplier = allowFontScaling
    ? Math.min(fontScale, maxFontSizeMultiplier || Infinity)
    : 1;
  return [
    style,
    fontSize && { fontSize: fontSize * multiplier },
    lineHeight && { lineHeight: lineHeight * multiplier },
  ];
}

/**
 * Simulates the system text size. react-native-web fixes fontScale at 1 and
 * ignores maxFontSizeMultiplier, so its text components are wrapped in place.
 */
export function applyFontScale(fontScale) {
  if (fontScale === 1) {
    return;
  }
  for (const component of [Text, TextInput]) {
    const { render } = component;
    component.render = (props, ref) =>
      render({ ...props, style: getScaledStyle(props, fontScale) }, ref);
  }

  const getDimensions = Dimensions.get;
  Dimensions.get = name => Object.assign(getDimensions(name), { fontScale });
  Dimensions.addEventListener('change', dimensions =>
    Object.assign(dimensions.window, { fontScale }),
  );
}
