import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/atoms/Text/Text';
import { useRenditionPolling } from '@/services';
import { useStyles } from './styles';

/** Covers the cell of the video `photoId`, and polls for its rendition. */
export function ProcessingMark({ photoId }) {
  const { t } = useTranslation('selection');
  const styles = useStyles();
  useRenditionPolling(photoId, { enabled: useIsFocused() });

  return (
    <View style={styles.processing}>
      <Text
        variant="captionBold"
        color="viewerText"
        numberOfLines={1}
        allowFontScaling={false}
        style={styles.processingLabel}
      >
        {t('grid.processing')}
      </Text>
    </View>
  );
}
