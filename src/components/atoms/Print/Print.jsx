import { View } from 'react-native';
import { ThemeProvider } from '@/theme';
import { useStyles } from './styles';

/** A photo print, sized by `style`. Its paper is white in both themes. */
export function Print({ tiltDegrees = 0, style, children }) {
  const styles = useStyles();

  return (
    <View style={[{ transform: [{ rotate: `${tiltDegrees}deg` }] }, style]}>
      <View style={styles.shadow} />
      <View style={styles.paper}>
        <View style={styles.picture}>
          <ThemeProvider scheme="light">{children}</ThemeProvider>
        </View>
      </View>
    </View>
  );
}
