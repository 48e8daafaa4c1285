import Images from 'lucide-react-native/icons/images';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { Platform, Pressable, View } from 'react-native';
import { Icon } from '@/components/atoms/Icon/Icon';
import { Text } from '@/components/atoms/Text/Text';
import { useSideInsetStyle, useWindowLayout } from '@/theme';
import { useStyles } from './styles';

const TABS_BY_ROUTE_NAME = {
  Albums: { icon: Images, labelKey: 'tabs.albums' },
  Search: { icon: Search, labelKey: 'tabs.search' },
  Settings: { icon: Settings, labelKey: 'tabs.settings' },
};

const MAX_FONT_SCALE = 1.2;

// iOS has no trait for "tab" or "tablist". VoiceOver announces the children of
// a "tabbar" as tabs, with their positions.
const TAB_LIST_PROPS = Platform.select({
  ios: { accessibilityRole: 'tabbar' },
  default: { role: 'tablist' },
});

/** Takes the props that React Navigation passes to `tabBar`. */
export function TabBar({ state, navigation, insets }) {
  const { t } = useTranslation('common');
  const styles = useStyles();
  const sideInsetStyle = useSideInsetStyle();
  const { isTablet, isLandscape } = useWindowLayout();
  const hasInlineLabels = isTablet || isLandscape;

  function selectTab(route, isSelected) {
    // useScrollToTop listens for tabPress on the selected tab.
    const event = navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    if (!isSelected && !event.defaultPrevented) {
      navigation.navigate(route.name, route.params);
    }
  }

  return (
    <View
      style={[styles.bar, sideInsetStyle, { paddingBottom: insets.bottom }]}
    >
      {/* A role alone does not keep a view from being flattened away. */}
      <View {...TAB_LIST_PROPS} collapsable={false} style={styles.tabs}>
        {state.routes.map((route, index) => {
          const { icon, labelKey } = TABS_BY_ROUTE_NAME[route.name];
          const isSelected = index === state.index;

          return (
            <Pressable
              key={route.key}
              role="tab"
              aria-label={t(labelKey)}
              aria-selected={isSelected}
              onPress={() => selectTab(route, isSelected)}
              style={({ pressed }) => [
                styles.tab,
                hasInlineLabels && styles.inlineTab,
                pressed && styles.pressed,
              ]}
            >
              <View
                style={[
                  styles.iconBox,
                  hasInlineLabels && styles.inlineIconBox,
                  isSelected && styles.selected,
                ]}
              >
                <Icon
                  icon={icon}
                  size={21}
                  maxFontScale={MAX_FONT_SCALE}
                  color={isSelected ? 'onPrimary' : 'text'}
                />
              </View>
              <Text
                variant="label"
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                style={styles.label}
              >
                {t(labelKey)}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
