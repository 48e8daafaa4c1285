import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/atoms/IconButton/IconButton';
import { Text } from '@/components/atoms/Text/Text';
import { useEntranceStyle, useWindowLayout } from '@/theme';
import { FormScrollView } from '../FormScrollView/FormScrollView';
import { ModalLayer } from '../ModalLayer/ModalLayer';
import { OverlayHost } from '../OverlayHost/OverlayHost';
import { useStyles } from './styles';

const ENTRANCE_OFFSET_Y = 48;

function OpenSheet({ title, onClose, footer, isScrollable = true, children }) {
  const { t } = useTranslation('common');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isTablet } = useWindowLayout();
  const entranceStyle = useEntranceStyle(ENTRANCE_OFFSET_Y);

  return (
    <ModalLayer
      accessibilityLabel={title}
      isCentered={isTablet}
      overlay={<OverlayHost />}
      onClose={onClose}
    >
      <Animated.View
        style={[
          styles.panel,
          !isScrollable && styles.tall,
          !isTablet && [styles.docked, { paddingBottom: insets.bottom }],
          entranceStyle,
        ]}
      >
        <View style={styles.header}>
          <Text
            role="heading"
            variant="heading"
            numberOfLines={2}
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
        {isScrollable ? (
          <FormScrollView
            alwaysBounceVertical={false}
            contentContainerStyle={styles.scrollContent}
          >
            {children}
          </FormScrollView>
        ) : (
          <View style={styles.body}>{children}</View>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </Animated.View>
    </ModalLayer>
  );
}

/**
 * A bottom sheet on a phone and a centred panel on a tablet. Without
 * `isScrollable` it takes its full height, for children that bring a list.
 */
export function Sheet({ isVisible, ...sheetProps }) {
  return isVisible ? <OpenSheet {...sheetProps} /> : null;
}
