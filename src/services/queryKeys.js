export const queryKeys = {
  albums: ['albums'],
  album: albumId => ['album', albumId],
  allAlbumDetails: ['album'],
  journeySuggestion: albumId => ['journeySuggestion', albumId],
  shareLinks: albumId => ['shareLinks', albumId],

  allPhotoLists: ['photos'],
  allAlbumPhotos: ['photos', 'album'],
  albumPhotos: albumId => ['photos', 'album', albumId],
  allSearchResults: ['photos', 'search'],
  searchResults: filters => ['photos', 'search', filters],
  renditionStatus: photoId => ['renditionStatus', photoId],

  allFacets: ['facets'],
  facets: filters => ['facets', filters],
  searchSuggestions: ['facets', 'suggestions'],
  searchCount: filters => ['facets', 'count', filters],
  places: text => ['places', text],

  cacheSize: ['cacheSize'],
  deviceAssets: ['deviceAssets'],
  libraryPermission: ['libraryPermission'],

  me: ['me'],
  users: ['users'],
  serverInfo: baseUrl => ['serverInfo', baseUrl],
};
