import { colorsByScheme } from '@homeroll/common/designTokens';

function buildPalette(scheme, colors) {
  const { background, mapWater } = colorsByScheme[scheme];
  return { land: background, water: mapWater, ...colors };
}

/** Basemap colours by scheme. The last four keys are label kinds. */
export const PALETTES = {
  light: buildPalette('light', {
    coast: '#1A1A1A',
    shore: '#9AA09D',
    river: '#CDD2D0',
    countryBorder: '#808080',
    stateBorder: '#BDBDBD',
    country: '#747474',
    city: '#1A1A1A',
    town: '#333333',
    village: '#5C5C5C',
  }),
  dark: buildPalette('dark', {
    coast: '#B8BEC0',
    shore: '#566063',
    river: '#323B3E',
    countryBorder: '#7A7A7A',
    stateBorder: '#484848',
    country: '#929292',
    city: '#F2F2F2',
    town: '#D0D0D0',
    village: '#ABABAB',
  }),
};
