export {
  useChangePasswordMutation,
  useMeQuery,
  useTileSettings,
  useUsersQuery,
} from './account';
export {
  useAlbumQuery,
  useAlbumsQuery,
  useCreateAlbumMutation,
  useDeleteAlbumMutation,
  useJourneySuggestionQuery,
  useUpdateAlbumMutation,
} from './albums';
export { loadAppContext, runBackgroundPoll } from './appContext';
export {
  useSignInMutation,
  useSignOutMutation,
  useSsoSignInMutation,
} from './auth';
export { startConnectivityMonitor } from './connectivity';
export { saveToDeviceLibrary } from './deviceLibrary';
export {
  useDeviceAssetsQuery,
  useLibraryPermissionQuery,
} from './deviceAssets';
export { useKeepAwake } from './keepAwake';
export { startFocusTracking, startSignedInTasks } from './lifecycle';
export {
  useAddPhotosToAlbumMutation,
  useDeletePhotosMutation,
  useRemovePhotosFromAlbumMutation,
  useUpdatePeopleMutation,
  useUpdateTakenAtMutation,
} from './photoMutations';
export { downloadPhoto } from './photoDownload';
export { usePhotosQuery, useRenditionPolling } from './photos';
export {
  normalizeFilters,
  useFacetsQuery,
  usePhotosInNoAlbumCountQuery,
  usePlacesQuery,
  useSearchSuggestionsQuery,
} from './search';
export { useConnectMutation, useServerInfoQuery } from './server';
export {
  useCreateShareLinkMutation,
  useRevokeShareLinkMutation,
  useShareLinksQuery,
} from './shareLinks';
export { useCancelUploads } from './uploads/cancelUploads';
export { useApi } from './useApi';
export { useMediaSource } from './useMediaSource';
export { useNextPagePrefetch } from './useNextPagePrefetch';
export { useCacheSizeQuery, useClearCacheMutation } from './userData';
