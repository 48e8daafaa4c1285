import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Spinner } from '@/components/atoms/Spinner/Spinner';
import { ThemeProvider } from '@/theme';
import { FullScreenBar } from '../FullScreenBar/FullScreenBar';
import { useStyles } from './styles';

/** A black screen with an empty or error state, or a spinner without `children`. */
export function FullScreenState({ onClose, children }) {
  const styles = useStyles();

  return (
    <ThemeProvider scheme="dark">
      <View onAccessibilityEscape={onClose} style={styles.screen}>
        <SafeAreaView style={styles.content}>
          {children || <Spinner />}
        </SafeAreaView>
        <FullScreenBar onClose={onClose} />
      </View>
    </ThemeProvider>
  );
}
