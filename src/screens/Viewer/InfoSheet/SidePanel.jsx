import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/atoms';
import { ACTIVE_OFFSETS } from '../snapping';
import { useStyles } from './styles';

// The sheet progress at which the panel is opaque. The closed panel overlaps
// the right safe-area inset, so it must be transparent.
const FADE_PROGRESS = 0.1;

export function SidePanel({
  infoSheet: { isOpen, setOpen, progress },
  layout: { sheetSize, sheetTravel, toolbarHeight },
  drag,
  isDimmed,
  children,
}) {
  const { t } = useTranslation('viewer');
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  const areaStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (1 - progress.get()) * sheetTravel }],
  }));
  const panelStyle = useAnimatedStyle(() => ({
    opacity: Math.min(progress.get() / FADE_PROGRESS, 1),
  }));

  return (
    <GestureDetector gesture={drag.activeOffsetX(ACTIVE_OFFSETS)}>
      <Animated.View
        pointerEvents="box-none"
        style={[styles.sideArea, { top: toolbarHeight }, areaStyle]}
      >
        <Pressable
          role="button"
          aria-label={t('info.title')}
          aria-expanded={isOpen}
          onPress={() => setOpen(!isOpen)}
          style={styles.sideHandle}
        >
          {({ pressed }) => (
            <View
              style={[
                styles.tab,
                isDimmed && styles.dimmedTab,
                pressed && styles.pressedTab,
              ]}
            >
              <Icon
                icon={isOpen ? ChevronRight : Info}
                maxFontScale={1}
                color={isDimmed ? 'viewerText' : 'text'}
              />
            </View>
          )}
        </Pressable>
        <Animated.View
          style={[
            styles.panel,
            !isOpen && styles.closedPanel,
            { width: sheetSize },
            panelStyle,
          ]}
        >
          <ScrollView
            contentContainerStyle={[
              styles.panelContent,
              { paddingRight: insets.right, paddingBottom: insets.bottom },
            ]}
          >
            {children}
          </ScrollView>
        </Animated.View>
      </Animated.View>
    </GestureDetector>
  );
}
