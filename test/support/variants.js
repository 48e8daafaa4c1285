const PHONE = {
  viewport: { width: 390, height: 844 },
  deviceScaleFactor: 2,
  safeAreaInsets: { top: 47, bottom: 34 },
  fontScale: 1,
};

/** Simulated devices by name, with the safe-area insets of real ones. */
export const VARIANTS = {
  phone: PHONE,
  tablet: {
    ...PHONE,
    viewport: { width: 834, height: 1194 },
    deviceScaleFactor: 1.5,
    safeAreaInsets: { top: 24, bottom: 20 },
  },
  'tablet-landscape': {
    ...PHONE,
    viewport: { width: 1194, height: 834 },
    deviceScaleFactor: 1.5,
    safeAreaInsets: { top: 24, bottom: 20 },
  },
  small: {
    ...PHONE,
    viewport: { width: 320, height: 568 },
    safeAreaInsets: { top: 20 },
  },
  landscape: {
    ...PHONE,
    viewport: { width: 844, height: 390 },
    safeAreaInsets: { left: 47, right: 47, bottom: 21 },
  },
  // For the guest and administration pages.
  desktop: {
    ...PHONE,
    viewport: { width: 1366, height: 860 },
    deviceScaleFactor: 1,
    safeAreaInsets: {},
  },
  'large-text': { ...PHONE, fontScale: 2 },
};
