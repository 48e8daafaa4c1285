import { MAX_UPLOAD_BYTES } from '@homeroll/common/limits';
import X from 'lucide-react-native/icons/x';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  Checkbox,
  IconButton,
  LocalThumbnail,
  ProgressBar,
  RemoteImage,
  Spinner,
  Text,
} from '@/components/atoms';
import { useCancelUploads } from '@/services';
import { useStores } from '@/store';
import { getErrorMessage } from '@/utils/errors';
import { useFormatters } from '@/utils/useFormatters';
import { useStyles } from './styles';

export const UploadRow = observer(function UploadRow({ item }) {
  const { t } = useTranslation('uploads');
  const styles = useStyles();
  const { uploadQueue } = useStores();
  const { fileName } = item.file;

  return (
    <View testID="upload-row" style={styles.row}>
      {item.photo ? (
        <RemoteImage
          path={item.photo.thumbUrl}
          thumbHash={item.photo.thumbHash}
          style={styles.thumbnail}
        />
      ) : (
        <LocalThumbnail file={item.file} style={styles.thumbnail} />
      )}
      <View style={styles.content}>
        <View style={styles.texts}>
          <Text variant="bodyBold" numberOfLines={1} ellipsizeMode="middle">
            {fileName}
          </Text>
          <UploadStatus item={item} />
        </View>
        {item.canRetry && (
          <Button
            isCompact
            label={t('common:retry')}
            accessibilityLabel={t('item.retry', { fileName })}
            onPress={() => uploadQueue.retryItems([item])}
          />
        )}
      </View>
      <View style={styles.trailing}>
        <TrailingControl item={item} />
      </View>
    </View>
  );
});

const UploadStatus = observer(function UploadStatus({ item }) {
  const { t } = useTranslation('uploads');
  const styles = useStyles();
  const { formatFileSize, formatTransferredSize } = useFormatters();
  const { file, state } = item;

  if (state === 'failed') {
    return (
      <Text variant="bodyBold" color="danger" style={styles.status}>
        {getErrorMessage(t, { code: item.errorCode })}
        {item.errorCode === 'FILE_TOO_LARGE' && (
          <Text color="textMuted" style={styles.status}>
            {` · ${t('item.overLimit', { size: formatFileSize(MAX_UPLOAD_BYTES) })}`}
          </Text>
        )}
      </Text>
    );
  }
  if (state === 'done') {
    return (
      <Text color="textMuted" style={styles.status}>
        {t(item.photo.isInAlbum ? 'item.added' : 'item.addedWithoutAlbum')}
      </Text>
    );
  }

  const transferredSize = formatTransferredSize(item.sentBytes, file.sizeBytes);
  if (state === 'queued') {
    return (
      <Text color="textMuted" style={styles.status}>
        {t('item.waiting')}
        {item.sentBytes > 0 && ` · ${transferredSize}`}
      </Text>
    );
  }
  return (
    <>
      <ProgressBar
        progress={item.progress}
        accessibilityLabel={file.fileName}
        style={styles.progress}
      />
      <Text variant="caption" color="textMuted">
        {item.isCompleting ? t('item.completing') : transferredSize}
      </Text>
    </>
  );
});

const TrailingControl = observer(function TrailingControl({ item }) {
  const { t } = useTranslation('uploads');
  const cancelUploads = useCancelUploads();
  const { file, state } = item;
  const labelKey = state === 'failed' ? 'item.remove' : 'item.cancel';

  if (state === 'done') {
    return <Checkbox isChecked />;
  }
  // The server finishes storing the photo even if the request is cancelled.
  if (item.isCompleting) {
    return <Spinner />;
  }
  return (
    <IconButton
      icon={X}
      size={20}
      accessibilityLabel={t(labelKey, { fileName: file.fileName })}
      onPress={() => cancelUploads([item])}
    />
  );
});
