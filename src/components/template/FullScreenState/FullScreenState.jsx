import { useState } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Spinner } from '@/components/atoms/Spinner/Spinner';
import { ThemeProvider } from '@/theme';
import { FullScreenBar } from '../FullScreenBar/FullScreenBar';
import { useStyles } from './styles';

const CONTENT_EDGES = ['left', 'right', 'bottom'];

/** A black screen with an empty or error state, or a spinner without `children`. */
export function FullScreenState({ onClose, children }) {
  const styles = useStyles();
  const [barHeight, setBarHeight] = useState(0);

  return (
    <ThemeProvider scheme="dark">
      <View onAccessibilityEscape={onClose} style={styles.screen}>
        <SafeAreaView
          edges={CONTENT_EDGES}
          style={[styles.content, { marginTop: barHeight }]}
        >
          {children || <Spinner />}
        </SafeAreaView>
        <FullScreenBar
          onClose={onClose}
          onLayout={({ nativeEvent }) =>
            setBarHeight(nativeEvent.layout.height)
          }
        />
      </View>
    </ThemeProvider>
  );
}
