import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Pause from 'lucide-react-native/icons/pause';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/atoms/Icon/Icon';
import { ProgressBar } from '@/components/atoms/ProgressBar/ProgressBar';
import { Text } from '@/components/atoms/Text/Text';
import { useIsOffline, useStores } from '@/store';
import { useSideInsetStyle } from '@/theme';
import { useFormatters } from '@/utils/useFormatters';
import { useStyles } from './styles';

// The indicator is on every screen, so it must leave room for the content.
const MAX_FONT_SCALE = 1.3;

/** Leads to the upload queue while any item in it is pending or has failed. */
export const UploadIndicator = observer(function UploadIndicator() {
  const { session, uploadQueue } = useStores();
  const isVisible = session.isSignedIn && uploadQueue.unfinishedCount > 0;
  return isVisible && <QueueButton uploadQueue={uploadQueue} />;
});

function getStatus(t, { pendingCount, itemsByState }, isOffline) {
  if (pendingCount === 0) {
    const label = t('failedCount', { count: itemsByState.failed.length });
    return { icon: TriangleAlert, color: 'danger', label };
  }
  return isOffline
    ? { icon: Pause, color: 'text', label: t('indicator.paused') }
    : { icon: CloudUpload, color: 'text', label: t('indicator.uploading') };
}

const QueueButton = observer(function QueueButton({ uploadQueue }) {
  const { t } = useTranslation('uploads');
  const styles = useStyles();
  const sideInsetStyle = useSideInsetStyle();
  const navigation = useNavigation();
  const { formatNumber } = useFormatters();
  const { icon, color, label } = getStatus(t, uploadQueue, useIsOffline());
  const doneCount = uploadQueue.itemsByState.done.length;
  const totalCount = uploadQueue.items.length;

  return (
    <Pressable
      role="button"
      aria-label={t('indicator.label', {
        status: label,
        doneCount,
        totalCount,
      })}
      onPress={() => navigation.navigate('AddPhotos')}
      style={({ pressed }) => [
        styles.indicator,
        sideInsetStyle,
        pressed && styles.pressed,
      ]}
    >
      <View style={styles.row}>
        <Icon
          icon={icon}
          size={18}
          maxFontScale={MAX_FONT_SCALE}
          color={color}
        />
        <Text
          variant="label"
          color={color}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {label}
        </Text>
        <View aria-hidden style={styles.progress}>
          {uploadQueue.pendingCount > 0 && (
            <ProgressBar progress={uploadQueue.progress} />
          )}
        </View>
        <Text variant="buttonCompact" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {`${formatNumber(doneCount)} / ${formatNumber(totalCount)}`}
        </Text>
        <Icon icon={ChevronRight} size={18} maxFontScale={MAX_FONT_SCALE} />
      </View>
    </Pressable>
  );
});
