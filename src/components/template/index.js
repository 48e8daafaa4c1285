export { ErrorBoundary } from './ErrorBoundary/ErrorBoundary';
export { Header } from './Header/Header';
export {
  OverlayProvider,
  useConfirm,
  useToast,
} from './OverlayProvider/OverlayProvider';
export { Screen } from './Screen/Screen';
export { useBottomInset } from './Screen/useBottomInset';
export { TabBar } from './TabBar/TabBar';
export { WelcomeLayout } from './WelcomeLayout/WelcomeLayout';
