import X from 'lucide-react-native/icons/x';
import { Children } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/atoms/IconButton/IconButton';
import { OfflineBanner } from '@/components/molecules/OfflineBanner/OfflineBanner';
import {
  ThemeProvider,
  useFadeStyle,
  useSideInsetStyle,
  useTheme,
} from '@/theme';
import { useStyles } from './styles';

/**
 * The bar over the top of a black, full-screen view. `children` are its actions,
 * and `footer` goes under it. `onLayout` leaves out `footer`, so that a brief
 * one does not move the content.
 */
export function FullScreenBar({
  title,
  footer,
  isVisible = true,
  onClose,
  onLayout,
  children,
}) {
  const { t } = useTranslation('common');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sideInsetStyle = useSideInsetStyle();
  const fadeStyle = useFadeStyle(isVisible);
  const { minTouchSize } = useTheme();
  const actionCount = Children.toArray(children).length;
  const flexBasis = Math.max(actionCount, 1) * minTouchSize;

  return (
    <ThemeProvider scheme="dark">
      <StatusBar animated barStyle="light-content" hidden={!isVisible} />
      <Animated.View
        aria-hidden={!isVisible}
        style={[styles.bar, !isVisible && styles.hidden, fadeStyle]}
      >
        <View onLayout={onLayout} style={{ paddingTop: insets.top }}>
          <View style={sideInsetStyle}>
            <View style={styles.row}>
              <View style={[styles.side, styles.closeSide, { flexBasis }]}>
                <IconButton
                  icon={X}
                  accessibilityLabel={t('close')}
                  onPress={onClose}
                />
              </View>
              {title}
              <View style={[styles.side, styles.actionSide, { flexBasis }]}>
                {children}
              </View>
            </View>
          </View>
          <OfflineBanner />
        </View>
        <View style={[styles.footer, sideInsetStyle]}>{footer}</View>
      </Animated.View>
    </ThemeProvider>
  );
}
