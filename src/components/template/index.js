export { useConfirmDiscard } from './DiscardConfirmation/useConfirmDiscard';
export { useConfirmedClose } from './DiscardConfirmation/useConfirmedClose';
export { useAddPhotos } from './AddPhotos/useAddPhotos';
export { ErrorBoundary } from './ErrorBoundary/ErrorBoundary';
export { FullScreenBar } from './FullScreenBar/FullScreenBar';
export { FullScreenState } from './FullScreenState/FullScreenState';
export { Header } from './Header/Header';
export {
  OverlayProvider,
  useConfirm,
  useErrorToast,
  useToast,
} from './OverlayProvider/OverlayProvider';
export { usePhotoActions } from './PhotoActions/usePhotoActions';
export { PhotoGrid } from './PhotoGrid/PhotoGrid';
export { Screen } from './Screen/Screen';
export { useBottomInset } from './Screen/useBottomInset';
export { CountRow } from './Selection/CountRow';
export { SelectionBar } from './Selection/SelectionBar';
export { SelectionHeader } from './Selection/SelectionHeader';
export { StartSelectionButton } from './Selection/StartSelectionButton';
export { useSelection } from './Selection/useSelection';
export { SplitView } from './SplitView/SplitView';
export { TabBar } from './TabBar/TabBar';
export { WelcomeLayout } from './WelcomeLayout/WelcomeLayout';
