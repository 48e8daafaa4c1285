export const BASEMAP_MAX_ZOOM = 12;

const BASEMAP_ATTRIBUTION =
  '© OpenStreetMap contributors (ODbL) · GeoNames (CC BY 4.0)';

/** Returns what a client must know about the tiles that this server sends. */
export function getTileSettings(config) {
  if (config.tileUpstreamUrl) {
    return {
      tileMaxZoom: config.tileUpstreamMaxZoom,
      tileAttribution: config.tileUpstreamAttribution,
    };
  }
  return {
    tileMaxZoom: BASEMAP_MAX_ZOOM,
    tileAttribution: BASEMAP_ATTRIBUTION,
  };
}

/** Returns the URL templates of a tile route that is mounted at `basePath`. */
export function buildTileUrlTemplates(basePath) {
  return {
    tileUrlTemplate: `${basePath}/light/{z}/{x}/{y}.png`,
    darkTileUrlTemplate: `${basePath}/dark/{z}/{x}/{y}.png`,
  };
}
