import {
  projectToWorld,
  TILE_SIZE,
  unprojectFromWorld,
} from '@homeroll/common/journey/mercator';
import { getWorldSize } from '@homeroll/common/journey/worldPoints';

// A GIF of one pixel, around the first entry of its colour table.
const GIF_HEADER = 'GIF89a\x01\0\x01\0\x80\0\0';
const GIF_TRAILER = '\0\0\0,\0\0\0\0\x01\0\x01\0\0\x02\x02D\x01\0;';

export function toLatLng([longitude, latitude]) {
  return { latitude, longitude };
}

/** Returns the region that a view of `size` shows from `camera`. */
export function toRegion({ center, zoom }, { width, height }) {
  const worldSize = getWorldSize(zoom);
  const [x, y] = projectToWorld(center);
  const [, north] = unprojectFromWorld([x, y - height / 2 / worldSize]);
  const [, south] = unprojectFromWorld([x, y + height / 2 / worldSize]);
  return {
    ...toLatLng(center),
    latitudeDelta: north - south,
    longitudeDelta: Math.min((360 * width) / worldSize, 360),
  };
}

export function getRegionZoom({ longitudeDelta }, { width }) {
  return Math.log2((360 * width) / (longitudeDelta * TILE_SIZE));
}

/**
 * Returns a data URL for a tile of one `#RRGGBB` colour. MapKit has no
 * background colour: where no tile loads, it draws its own grid.
 */
export function createSolidTileUrl(color) {
  const channels = color.match(/\w\w/g).map(hex => parseInt(hex, 16));
  const gif = GIF_HEADER + String.fromCharCode(...channels) + GIF_TRAILER;
  return `data:image/gif;base64,${btoa(gif)}`;
}
