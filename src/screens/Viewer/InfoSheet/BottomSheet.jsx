import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { GestureDetector, ScrollView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '@/components/atoms';
import { useFadeStyle } from '@/theme';
import { ACTIVE_OFFSETS } from '../snapping';
import { useStyles } from './styles';

// The sheet progress at which the caption has faded out.
const CAPTION_FADE_PROGRESS = 0.1;
const MAX_CAPTION_FONT_SCALE = 1.3;

export function BottomSheet({
  infoSheet: { isOpen, setOpen, progress },
  layout: { sheetSize, sheetTravel },
  drag,
  caption,
  isDimmed,
  children,
}) {
  const { t } = useTranslation('viewer');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [contentHeight, setContentHeight] = useState(0);
  const [viewportHeight, setViewportHeight] = useState(0);
  const surfaceStyle = useFadeStyle(!isDimmed);

  const sheetStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * sheetTravel }],
  }));
  const captionStyle = useAnimatedStyle(() => ({
    opacity: Math.max(1 - progress.get() / CAPTION_FADE_PROGRESS, 0),
  }));
  const detailsStyle = useAnimatedStyle(() => ({
    opacity: Math.min(progress.get() / (2 * CAPTION_FADE_PROGRESS), 1),
  }));

  return (
    <View style={styles.bottomArea}>
      <GestureDetector gesture={drag.activeOffsetY(ACTIVE_OFFSETS)}>
        <Animated.View
          style={[styles.sheet, { height: sheetSize }, sheetStyle]}
        >
          <Animated.View aria-hidden style={[styles.surface, surfaceStyle]}>
            <Animated.View style={[styles.caption, captionStyle]}>
              <Text
                variant="label"
                isCentered
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_CAPTION_FONT_SCALE}
              >
                {caption}
              </Text>
            </Animated.View>
          </Animated.View>
          <Animated.View style={[styles.details, detailsStyle]}>
            <ScrollView
              // A disabled ScrollView lets the sheet's pan gesture activate.
              scrollEnabled={contentHeight > viewportHeight}
              onContentSizeChange={(_width, height) => setContentHeight(height)}
              onLayout={({ nativeEvent }) =>
                setViewportHeight(nativeEvent.layout.height)
              }
              contentContainerStyle={{ paddingBottom: insets.bottom }}
            >
              {children}
            </ScrollView>
          </Animated.View>
          <Pressable
            role="button"
            aria-label={t('info.title')}
            aria-expanded={isOpen}
            onPress={() => setOpen(!isOpen)}
            style={[styles.handle, isOpen && styles.openHandle]}
          >
            {({ pressed }) => (
              <View
                style={[
                  styles.grabber,
                  isDimmed && styles.dimmedGrabber,
                  pressed && styles.pressedGrabber,
                ]}
              />
            )}
          </Pressable>
        </Animated.View>
      </GestureDetector>
    </View>
  );
}
