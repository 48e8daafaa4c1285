import { Modal } from 'react-native';

const ORIENTATIONS = ['portrait', 'portrait-upside-down', 'landscape'];

/**
 * A transparent native modal, shown while mounted. The native animation is off
 * because iOS refuses to present a modal while another one is animating out.
 */
export function ModalLayer({ accessibilityLabel, onBackPress, children }) {
  return (
    <Modal
      aria-label={accessibilityLabel}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="none"
      supportedOrientations={ORIENTATIONS}
      onRequestClose={onBackPress}
    >
      {children}
    </Modal>
  );
}
