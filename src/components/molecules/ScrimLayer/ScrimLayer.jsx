import { KeyboardAvoidingView, Pressable, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useEntranceStyle, useSideInsetStyle } from '@/theme';
import { useStyles } from './styles';

/**
 * Covers its parent with a scrim. `children` sit at the bottom edge, or in the
 * middle when `isCentered`. `isCovered` hides them from screen readers.
 */
export function ScrimLayer({
  isCentered,
  isCovered = false,
  isExiting = false,
  onClose,
  children,
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sideInsetStyle = useSideInsetStyle();
  const scrimEntranceStyle = useEntranceStyle(0, isExiting);

  return (
    // Otherwise aria-hidden would unflatten the view and reattach its children.
    <View
      aria-hidden={isCovered || isExiting}
      collapsable={false}
      style={styles.fill}
    >
      <Animated.View aria-hidden style={[styles.scrim, scrimEntranceStyle]}>
        <Pressable tabIndex={-1} onPress={onClose} style={styles.scrimButton} />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.layer, sideInsetStyle, { paddingTop: insets.top }]}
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
      {isExiting && <View collapsable={false} style={styles.touchBlocker} />}
    </View>
  );
}
