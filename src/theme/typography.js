// Each font file is one weight. Never set fontWeight: Android would look for a
// bold file of that family and fall back to the system font.
export const fonts = {
  display: 'Bitter-Black',
  regular: 'Onest-Regular',
  bold: 'Onest-Bold',
};

function createDisplayStyle(fontSize, lineHeight) {
  return {
    fontFamily: fonts.display,
    fontSize,
    lineHeight,
    letterSpacing: 1,
    textTransform: 'uppercase',
    fontVariant: 'lining-nums',
  };
}

function createBodyStyle(fontFamily, fontSize, lineHeight) {
  return { fontFamily, fontSize, lineHeight, letterSpacing: 0 };
}

export const typography = {
  display: createDisplayStyle(42, 50),
  title: createDisplayStyle(28, 34),
  headline: createDisplayStyle(22, 28),
  heading: createDisplayStyle(19, 24),
  subheading: createDisplayStyle(15, 20),
  buttonCompact: createDisplayStyle(12, 16),
  lead: createBodyStyle(fonts.regular, 17, 24),
  input: createBodyStyle(fonts.bold, 17, 24),
  body: createBodyStyle(fonts.regular, 15, 21),
  bodyBold: createBodyStyle(fonts.bold, 15, 21),
  caption: createBodyStyle(fonts.regular, 13, 18),
  captionBold: createBodyStyle(fonts.bold, 13, 18),
  label: {
    ...createBodyStyle(fonts.bold, 12, 16),
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
};

// Large type scales less than body text, as system titles do, so that a long
// word still fits on one line at 200%.
export const MAX_FONT_SCALES = {
  display: 1.1,
  title: 1.3,
  headline: 1.4,
  heading: 1.6,
  subheading: 1.6,
};
