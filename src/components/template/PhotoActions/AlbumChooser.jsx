import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { HighlightedText } from '@/components/atoms/HighlightedText/HighlightedText';
import { Print } from '@/components/atoms/Print/Print';
import { RemoteImage } from '@/components/atoms/RemoteImage/RemoteImage';
import { DetailList } from '@/components/molecules/DetailList/DetailList';
import { ListRow } from '@/components/molecules/ListRow/ListRow';
import { SearchableList } from '@/components/molecules/SearchableList/SearchableList';
import { Sheet } from '@/components/molecules/Sheet/Sheet';
import { useAlbumsQuery } from '@/services';
import { containsText } from '@/utils/textMatch';
import { useStyles } from './styles';

/** Each row names its audience, because choosing it shows `photos` to them. */
export function AlbumChooser({ photos, onChoose, onClose }) {
  const { t } = useTranslation('selection');
  const styles = useStyles();
  const albumsQuery = useAlbumsQuery();
  const [text, setText] = useState('');

  function renderAlbum(album) {
    const [cover] = album.covers;
    const hasAllPhotos = photos.every(photo =>
      photo.albumIds.includes(album.id),
    );
    const details = hasAllPhotos
      ? [t('albumChooser.alreadyAdded')]
      : [
          t('common:photoCount', { count: album.photoCount }),
          t(`album:audience.${album.audience}`),
        ];
    return (
      <ListRow
        title={<HighlightedText text={album.title} query={text} />}
        leading={
          <Print tiltDegrees={-2} style={styles.cover}>
            {cover && (
              <RemoteImage
                path={cover.thumbUrl}
                thumbHash={cover.thumbHash}
                style={styles.coverImage}
              />
            )}
          </Print>
        }
        isDisabled={hasAllPhotos}
        onPress={() => onChoose(album)}
      >
        <DetailList details={details} />
      </ListRow>
    );
  }

  return (
    <Sheet
      isScrollable={false}
      title={t('albumChooser.title', { count: photos.length })}
      onClose={onClose}
    >
      <SearchableList
        fieldProps={{
          label: t('albumChooser.find'),
          value: text,
          onChangeText: setText,
        }}
        query={albumsQuery}
        items={albumsQuery.data?.filter(({ title }) =>
          containsText(title, text),
        )}
        getKey={album => album.id}
        renderRow={renderAlbum}
        emptyMessage={t(
          albumsQuery.data?.length ? 'search:noResults' : 'albumChooser.empty',
        )}
      />
    </Sheet>
  );
}
