/** Colours by time of day. `sky` runs from the zenith to the horizon. */
export const PALETTES = [
  {
    sky: ['#33508f', '#f08a6c', '#ffd68a'],
    sun: '#fff4cf',
    water: '#1f4a78',
    land: '#2c2544',
    foliage: '#39482f',
    sand: '#e9b27d',
    sunHeight: 0.12,
  },
  {
    sky: ['#1976d2', '#62b8f0', '#dff4ff'],
    sun: '#ffffff',
    water: '#0a86b0',
    land: '#2f5d62',
    foliage: '#3f8f2f',
    sand: '#f6e0ac',
    sunHeight: 0.75,
  },
  {
    sky: ['#6c7fd0', '#f3b5cf', '#ffe9d2'],
    sun: '#fffaf0',
    water: '#5470b3',
    land: '#3f3f77',
    foliage: '#44775f',
    sand: '#f3d3bd',
    sunHeight: 0.3,
  },
  {
    sky: ['#1f9fb0', '#94dcd6', '#fff3c9'],
    sun: '#fffdf0',
    water: '#0b8f98',
    land: '#1f5a4c',
    foliage: '#6a9c22',
    sand: '#fbe3a6',
    sunHeight: 0.55,
  },
  {
    sky: ['#0a1238', '#243b80', '#8a6fb0'],
    sun: '#f5f3e0',
    water: '#101c4a',
    land: '#0c1130',
    foliage: '#12303a',
    sand: '#4c4a78',
    sunHeight: 0.65,
    isNight: true,
  },
  {
    sky: ['#e2703a', '#f9b04e', '#ffedb0'],
    sun: '#fffbe6',
    water: '#2d6f7e',
    land: '#5a2e2a',
    foliage: '#7a6a1c',
    sand: '#f2c078',
    sunHeight: 0.28,
  },
  {
    sky: ['#3d8bd9', '#a5d3f5', '#f4fbff'],
    sun: '#ffffff',
    water: '#1668a8',
    land: '#37507a',
    foliage: '#2c7a4b',
    sand: '#efdcb8',
    sunHeight: 0.8,
  },
  {
    sky: ['#3b1d66', '#c2427f', '#ff9d6b'],
    sun: '#ffe3a3',
    water: '#33205e',
    land: '#201238',
    foliage: '#2b2a42',
    sand: '#b8707a',
    sunHeight: 0.08,
  },
];

export const ACCENT_COLORS = [
  '#e8503a',
  '#ffc233',
  '#2a9d8f',
  '#f7f1e3',
  '#f28fb1',
  '#4d8fe0',
];

/** Mixes two `#rrggbb` colours; `fraction` 0 gives `fromColor`. */
export function mixColors(fromColor, toColor, fraction) {
  const channels = [1, 3, 5].map(offset => {
    const [from, to] = [fromColor, toColor].map(color =>
      parseInt(color.slice(offset, offset + 2), 16),
    );
    return Math.round(from + (to - from) * fraction);
  });
  return `#${Buffer.from(channels).toString('hex')}`;
}
