import { useScrollToTop } from '@react-navigation/native';
import { useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { RecyclingList } from '@/components/atoms';
import { AlbumCard } from '../AlbumCard/AlbumCard';
import { CardRow } from '../CardRow/CardRow';
import {
  buildListRows,
  groupAlbumsByPlace,
  groupAlbumsByYear,
} from '../groupAlbums';
import { HeaderRow } from '../HeaderRow/HeaderRow';
import { useColumnCount } from '../columns';
import { useStyles } from './styles';

/** `grouping` is 'year' or 'place'. */
export function AlbumList({ albums, grouping, refreshControl, onAlbumPress }) {
  const { t, i18n } = useTranslation('albums');
  const styles = useStyles();
  const columnCount = useColumnCount();
  const listRef = useRef(null);
  useScrollToTop(listRef);

  const rows = useMemo(() => {
    const groups =
      grouping === 'year'
        ? groupAlbumsByYear(albums)
        : groupAlbumsByPlace(albums, i18n.language);
    return buildListRows(groups, columnCount);
  }, [albums, grouping, columnCount, i18n.language]);

  function renderRow({ item: row }) {
    if (row.type === 'headers') {
      return (
        <HeaderRow
          headers={row.headers}
          columnCount={columnCount}
          fallbackTitle={t(`untitledGroup.${grouping}`)}
        />
      );
    }
    return (
      <CardRow
        columnCount={columnCount}
        hasDivider={row.hasDivider}
        renderCell={columnIndex =>
          row.albums[columnIndex] && (
            <AlbumCard album={row.albums[columnIndex]} onPress={onAlbumPress} />
          )
        }
      />
    );
  }

  return (
    <RecyclingList
      ref={listRef}
      data={rows}
      renderItem={renderRow}
      keyExtractor={row => row.key}
      getItemType={row => row.type}
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
    />
  );
}
