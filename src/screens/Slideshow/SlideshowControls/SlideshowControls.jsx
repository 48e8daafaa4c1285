import Pause from 'lucide-react-native/icons/pause';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Tag, Text } from '@/components/atoms';
import { FullScreenBar } from '@/components/template';
import { useFadeStyle } from '@/theme';
import { useStyles } from './styles';

const CAPTION_EDGES = ['left', 'right', 'bottom'];

export function SlideshowControls({
  title,
  caption,
  hint,
  isPaused,
  isVisible,
  onClose,
}) {
  const { t } = useTranslation('viewer');
  const styles = useStyles();
  const fadeStyle = useFadeStyle(isVisible);

  return (
    <>
      <FullScreenBar
        title={
          isPaused && (
            <Tag variant="primary" icon={Pause} label={t('slideshow.paused')} />
          )
        }
        isVisible={isVisible}
        onClose={onClose}
      />
      <Animated.View
        aria-hidden={!isVisible}
        style={[styles.footer, fadeStyle]}
      >
        <SafeAreaView edges={CAPTION_EDGES}>
          <View style={styles.row}>
            <View style={styles.texts}>
              <Text role="heading" variant="heading" numberOfLines={2}>
                {title}
              </Text>
              {caption ? <Text>{caption}</Text> : null}
            </View>
            <Text variant="label">{hint}</Text>
          </View>
        </SafeAreaView>
      </Animated.View>
    </>
  );
}
