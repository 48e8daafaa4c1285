import { computed } from 'mobx';
import { observer } from 'mobx-react-lite';
import { View } from 'react-native';
import { GridRow } from './GridRow';
import { PhotoCell } from './PhotoCell';
import { useStyles } from './styles';

/**
 * A row of `photos`, as blank squares while `rowIndex` is far from
 * `visibleRange`. FlashList renders ahead in proportion to the scroll velocity,
 * with no upper limit, and every mounted PhotoCell requests its thumbnail.
 */
export const PhotoRow = observer(function PhotoRow({
  photos,
  rowIndex,
  columnCount,
  visibleRange,
  selection,
  onOpen,
}) {
  const styles = useStyles();
  // A computed renders the row again only when the result changes.
  const hasCells = computed(() =>
    visibleRange.isWithinOverscan(rowIndex),
  ).get();

  function renderCell(columnIndex) {
    const photo = photos[columnIndex];
    if (!photo) {
      return null;
    }
    return hasCells ? (
      <PhotoCell photo={photo} selection={selection} onOpen={onOpen} />
    ) : (
      <View style={styles.cell} />
    );
  }

  return <GridRow columnCount={columnCount} renderCell={renderCell} />;
});
