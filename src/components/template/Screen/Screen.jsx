import { KeyboardAvoidingView, StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FormScrollView } from '@/components/molecules/FormScrollView/FormScrollView';
import { OfflineBanner } from '@/components/molecules/OfflineBanner/OfflineBanner';
import { UploadIndicator } from '@/components/molecules/UploadIndicator/UploadIndicator';
import { useSideInsetStyle, useTheme, useWindowLayout } from '@/theme';
import { useStyles } from './styles';
import { useBottomInset } from './useBottomInset';

/**
 * `isScrollable` puts `children` in a padded, scrolling column of readable
 * width, which `hasColumns` widens for Columns; otherwise they fill the screen.
 * `footer` stays above the keyboard.
 * The Offline banner and the upload indicator go under `header`.
 * `scrollRef` receives the ScrollView.
 */
export function Screen({
  header,
  footer,
  isScrollable = false,
  hasColumns = false,
  hasUploadIndicator = true,
  scrollRef,
  children,
}) {
  const { isDark } = useTheme();
  const { hasTwoColumns } = useWindowLayout();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sideInsetStyle = useSideInsetStyle();
  const bottomInset = useBottomInset();
  const widthStyle = hasColumns && hasTwoColumns && styles.wide;

  return (
    // Android needs "padding" too: an edge-to-edge window does not resize. The
    // offset lets the keyboard cover the bottom inset.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={[styles.screen, { paddingTop: insets.top }]}
    >
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {header}
      {header && <OfflineBanner />}
      {header && hasUploadIndicator && <UploadIndicator />}
      <View style={[styles.body, sideInsetStyle]}>
        {isScrollable ? (
          <FormScrollView
            ref={scrollRef}
            contentContainerStyle={[
              styles.scrollContent,
              !footer && { paddingBottom: bottomInset },
            ]}
          >
            <View style={[styles.column, widthStyle]}>{children}</View>
          </FormScrollView>
        ) : (
          <View style={styles.body}>{children}</View>
        )}
        {footer && (
          <View
            style={[styles.footer, widthStyle, { marginBottom: bottomInset }]}
          >
            {footer}
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}
