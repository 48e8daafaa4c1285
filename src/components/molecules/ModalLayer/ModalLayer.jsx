import { KeyboardAvoidingView, Modal, Pressable, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useEntranceStyle } from '@/theme';
import { useStyles } from './styles';

const ORIENTATIONS = ['portrait', 'portrait-upside-down', 'landscape'];

/**
 * A native modal with a scrim, shown while mounted. `children` sit at the bottom
 * edge, or in the middle when `isCentered`; `overlay` is drawn over the whole
 * window. The native animation is off because iOS refuses to present a modal
 * while another one is animating out.
 */
export function ModalLayer({
  accessibilityLabel,
  isCentered,
  onClose,
  overlay,
  children,
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const scrimEntranceStyle = useEntranceStyle(0);

  return (
    <Modal
      aria-label={accessibilityLabel}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="none"
      supportedOrientations={ORIENTATIONS}
      onRequestClose={onClose}
    >
      <Animated.View aria-hidden style={[styles.scrim, scrimEntranceStyle]}>
        <Pressable tabIndex={-1} onPress={onClose} style={styles.scrimButton} />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.layer, { paddingTop: insets.top }]}
      >
        <View
          onAccessibilityEscape={onClose}
          style={[
            styles.content,
            isCentered && [styles.centered, { marginBottom: insets.bottom }],
          ]}
        >
          {children}
        </View>
      </KeyboardAvoidingView>
      {overlay}
    </Modal>
  );
}
