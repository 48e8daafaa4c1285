/** The key in GET /search/facets of each chip's filter, in the chips' order. */
export const FACET_KEYS = {
  place: 'places',
  year: 'years',
  camera: 'cameras',
  person: 'people',
};
