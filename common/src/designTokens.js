const sharedColors = {
  primary: '#00FF00',
  onPrimary: '#1A1A1A',
  printPaper: '#FFFFFF',
  printOutline: '#1A1A1A',
  printBlank: '#F5F5F5',
  viewerBackground: '#000000',
  viewerScrim: 'rgba(0, 0, 0, 0.62)',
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
    disabled: '#8A8A8A',
    danger: '#B44A35',
    onDanger: '#FFFFFF',
    hatching: 'rgba(0, 255, 0, 0.5)',
    printShadow: 'rgba(26, 26, 26, 0.14)',
    scrim: 'rgba(26, 26, 26, 0.55)',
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
    disabled: '#7A7A7A',
    danger: '#F08A74',
    onDanger: '#1A1A1A',
    hatching: 'rgba(0, 255, 0, 0.3)',
    printShadow: 'rgba(0, 0, 0, 0.25)',
    scrim: 'rgba(0, 0, 0, 0.72)',
    mapWater: '#22282A',
  },
};

export const spacing = { tiny: 4, small: 8, medium: 12, large: 16, huge: 24 };

export const borderWidths = { divider: 1, regular: 2, heavy: 3 };

export const ANIMATION_DURATION_MS = 180;
export const MIN_TOUCH_TARGET_SIZE = 44;
