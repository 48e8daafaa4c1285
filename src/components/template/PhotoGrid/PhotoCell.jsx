import { formatDuration } from '@homeroll/common/formatDuration';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { DurationBadge } from '@/components/atoms/DurationBadge/DurationBadge';
import { RemoteImage } from '@/components/atoms/RemoteImage/RemoteImage';
import { SelectionMark } from '@/components/atoms/SelectionMark/SelectionMark';
import { isProcessing } from '@/utils/isProcessing';
import { useFormatters } from '@/utils/useFormatters';
import { ProcessingMark } from './ProcessingMark';
import { useStyles } from './styles';

const LONG_PRESS_DELAY_MS = 350;

function describePhoto(t, { formatDayWithYear, formatTime }, photo) {
  return [
    t(`grid.${photo.kind}`),
    photo.takenAt ? formatDayWithYear(photo.takenAt) : t('grid.undated'),
    photo.takenAt && formatTime(photo.takenAt),
    photo.placeName,
    ...photo.people,
    photo.durationSec && formatDuration(photo.durationSec),
    isProcessing(photo) && t('grid.processing'),
  ]
    .filter(Boolean)
    .join(', ');
}

export const PhotoCell = observer(function PhotoCell({
  photo,
  selection,
  onOpen,
}) {
  const { t } = useTranslation('selection');
  const styles = useStyles();
  const formatters = useFormatters();
  const { isActive } = selection;
  const isSelected = selection.isSelected(photo.id);
  const toggleSelection = () => selection.togglePhoto(photo.id);

  return (
    <Pressable
      testID="photo-cell"
      role={isActive ? 'checkbox' : 'button'}
      aria-label={describePhoto(t, formatters, photo)}
      aria-checked={isActive ? isSelected : undefined}
      delayLongPress={LONG_PRESS_DELAY_MS}
      onPress={isActive ? toggleSelection : () => onOpen(photo.id)}
      onLongPress={toggleSelection}
      style={({ pressed }) => [styles.cell, pressed && styles.pressed]}
    >
      <RemoteImage
        path={photo.thumbUrl}
        thumbHash={photo.thumbHash}
        style={styles.fill}
      />
      {isProcessing(photo) && <ProcessingMark photoId={photo.id} />}
      {photo.kind === 'video' && (
        <DurationBadge
          durationSec={photo.durationSec}
          isProcessing={isProcessing(photo)}
        />
      )}
      {isSelected && <SelectionMark />}
    </Pressable>
  );
});
