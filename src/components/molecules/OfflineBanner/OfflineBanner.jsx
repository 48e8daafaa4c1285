import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/atoms/Icon/Icon';
import { Text } from '@/components/atoms/Text/Text';
import { useIsOffline } from '@/store';
import { useSideInsetStyle } from '@/theme';
import { useStyles } from './styles';

// The banner is on every screen, so it must leave room for the content.
const MAX_FONT_SCALE = 1.3;

export function OfflineBanner() {
  const { t } = useTranslation('common');
  const styles = useStyles();
  const sideInsetStyle = useSideInsetStyle();
  const isOffline = useIsOffline();

  if (!isOffline) {
    return null;
  }
  return (
    <View accessible role="status" style={[styles.banner, sideInsetStyle]}>
      <View style={styles.row}>
        <Icon
          icon={CloudOff}
          size={18}
          maxFontScale={MAX_FONT_SCALE}
          color="background"
        />
        <Text
          variant="label"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          color="background"
        >
          {t('offline.title')}
        </Text>
        <Text
          variant="caption"
          color="divider"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.message}
        >
          {t('offline.message')}
        </Text>
      </View>
    </View>
  );
}
