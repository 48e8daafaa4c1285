import Camera from 'lucide-react-native/icons/camera';
import FileImage from 'lucide-react-native/icons/file-image';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import User from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton, Text } from '@/components/atoms';
import { MiniMap } from '@/components/molecules/MiniMap/MiniMap';
import { useIsOffline, useStores } from '@/store';
import { useFormatters } from '@/utils/useFormatters';
import { AlbumActions } from './AlbumActions';
import { MetadataRow } from './MetadataRow';
import { PeopleRow } from './PeopleRow';
import { useStyles } from './styles';

/** `onSearch` receives the filters for a tapped place, camera or person. */
export function PhotoDetails({ photo, album, actions, onEditDate, onSearch }) {
  const { t } = useTranslation('viewer');
  const styles = useStyles();
  const { formatLongDate, formatTime } = useFormatters();
  const isOffline = useIsOffline();
  const isUploader = photo.uploaderId === useStores().session.userId;
  const { takenAt, placeName, country, camera, lat, lon } = photo;
  const place = [placeName, country].filter(Boolean).join(', ');
  const dimensions = t('info.dimensions', {
    width: photo.width,
    height: photo.height,
  });

  return (
    <View style={styles.details}>
      <View style={styles.header}>
        <View style={styles.date}>
          <Text role="heading" variant="heading">
            {takenAt ? formatLongDate(takenAt) : t('info.undated')}
          </Text>
          {takenAt && (
            <Text color="textMuted">
              {t('info.localTime', { time: formatTime(takenAt) })}
            </Text>
          )}
        </View>
        {isUploader && (
          <IconButton
            icon={Pencil}
            size={20}
            accessibilityLabel={t('date.edit')}
            isDisabled={isOffline}
            onPress={onEditDate}
            style={styles.editButton}
          />
        )}
      </View>
      {placeName && (
        <MetadataRow
          icon={MapPin}
          text={place}
          accessibilityLabel={t('info.searchFor', { value: place })}
          onPress={() => onSearch({ place: placeName })}
        />
      )}
      {lat !== null && (
        <MiniMap
          name={placeName}
          lat={lat}
          lon={lon}
          accessibilityLabel={t('info.map')}
          style={[styles.map, !placeName && styles.unnamedMap]}
        />
      )}
      {camera ? (
        <MetadataRow
          icon={Camera}
          text={camera}
          detail={dimensions}
          accessibilityLabel={t('info.searchFor', { value: camera })}
          onPress={() => onSearch({ camera })}
        />
      ) : (
        <MetadataRow
          icon={FileImage}
          text={photo.fileName}
          detail={dimensions}
        />
      )}
      <MetadataRow
        icon={User}
        text={
          isUploader
            ? t('info.addedByYou')
            : t('info.addedBy', { name: photo.uploaderName })
        }
      />
      <PeopleRow
        people={photo.people}
        isDisabled={isOffline}
        onSearch={onSearch}
        onEdit={() => actions.editPeople([photo])}
      />
      <AlbumActions photo={photo} album={album} actions={actions} />
    </View>
  );
}
