import X from 'lucide-react-native/icons/x';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/atoms/IconButton/IconButton';
import { Text } from '@/components/atoms/Text/Text';
import { useEntranceStyle, useWindowLayout } from '@/theme';
import { FormScrollView } from '../FormScrollView/FormScrollView';
import { ModalLayer } from '../ModalLayer/ModalLayer';
import { OverlayStateContext } from '../OverlayHost/overlayContexts';
import { OverlayHost } from '../OverlayHost/OverlayHost';
import { ScrimLayer } from '../ScrimLayer/ScrimLayer';
import { useIsSheetExiting } from '../SheetPresence/SheetPresence';
import { useStyles } from './styles';

const ENTRANCE_OFFSET_Y = 48;

/**
 * A bottom sheet on a phone and a centred panel on a tablet, shown while
 * mounted. Without `isScrollable` it takes its full height, for children that
 * bring a list. Inside a SheetPresence it also animates out.
 */
export function Sheet({
  title,
  onClose,
  footer,
  isScrollable = true,
  children,
}) {
  const { t } = useTranslation('common');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isTablet, isShort } = useWindowLayout();
  // In a short window, a footer and the keyboard would leave no room for the body.
  const hasSideFooter = isShort && Boolean(footer);
  const isExiting = useIsSheetExiting();
  const { confirmation } = useContext(OverlayStateContext);
  const entranceStyle = useEntranceStyle(ENTRANCE_OFFSET_Y, isExiting);

  return (
    <ModalLayer
      accessibilityLabel={title}
      onBackPress={confirmation ? () => confirmation.onAnswer(false) : onClose}
    >
      <ScrimLayer
        isCentered={isTablet}
        isCovered={confirmation !== null}
        isExiting={isExiting}
        onClose={onClose}
      >
        <Animated.View
          style={[
            styles.panel,
            !isScrollable && styles.tall,
            hasSideFooter && styles.wide,
            !isTablet && [styles.docked, { paddingBottom: insets.bottom }],
            entranceStyle,
          ]}
        >
          <View style={styles.header}>
            <Text
              role="heading"
              variant="heading"
              numberOfLines={3}
              style={styles.title}
            >
              {title}
            </Text>
            <IconButton
              icon={X}
              accessibilityLabel={t('close')}
              onPress={onClose}
            />
          </View>
          <View
            style={[
              styles.main,
              !isScrollable && styles.tall,
              hasSideFooter && styles.mainRow,
            ]}
          >
            {isScrollable ? (
              <FormScrollView
                alwaysBounceVertical={false}
                style={hasSideFooter && styles.body}
                contentContainerStyle={styles.scrollContent}
              >
                {children}
              </FormScrollView>
            ) : (
              <View style={styles.body}>{children}</View>
            )}
            {footer && (
              <View
                style={[
                  styles.footer,
                  hasSideFooter ? styles.sideFooter : styles.bottomFooter,
                ]}
              >
                {footer}
              </View>
            )}
          </View>
        </Animated.View>
      </ScrimLayer>
      <OverlayHost isInsideModal />
    </ModalLayer>
  );
}
