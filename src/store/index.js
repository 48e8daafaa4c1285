export {
  AppContext,
  useAppContext,
  useIsOffline,
  usePlatform,
  useStores,
} from './AppContext';
export { createStores } from './createStores';
export { getSizeErrorCode, isPermanentError } from './UploadItem';
