const sharedColors = {
  primary: '#00FF00',
  onPrimary: '#1A1A1A',
  printPaper: '#FFFFFF',
  printOutline: '#1A1A1A',
  viewerBackground: '#000000',
  viewerText: '#FFFFFF',
};

export const colorsByScheme = {
  light: {
    ...sharedColors,
    background: '#FFFFFF',
    surface: '#F5F5F5',
    text: '#1A1A1A',
    textMuted: '#5C5C5C',
    border: '#1A1A1A',
    divider: '#DCDCDC',
    danger: '#B44A35',
    mapWater: '#E9ECEA',
  },
  dark: {
    ...sharedColors,
    background: '#121212',
    surface: '#222222',
    text: '#F2F2F2',
    textMuted: '#ABABAB',
    border: '#F2F2F2',
    divider: '#333333',
    danger: '#F08A74',
    mapWater: '#22282A',
  },
};

export const spacing = { tiny: 4, small: 8, medium: 12, large: 16, huge: 24 };

export const borderWidths = { divider: 1, regular: 2, heavy: 3 };

export const ANIMATION_DURATION_MS = 180;
export const MIN_TOUCH_TARGET_SIZE = 44;
