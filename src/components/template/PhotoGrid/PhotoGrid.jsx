import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useCallback, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { RecyclingList } from '@/components/atoms/RecyclingList/RecyclingList';
import { ErrorState } from '@/components/molecules/ErrorState/ErrorState';
import { usePullToRefresh } from '@/components/molecules/PullToRefresh/usePullToRefresh';
import { useBottomInset } from '../Screen/useBottomInset';
import { SelectionActions } from '../Selection/SelectionActions';
import { DayHeader } from './DayHeader';
import { GridFooter } from './GridFooter';
import { buildDayRows, buildPhotoRows } from './gridRows';
import { GridSkeleton } from './GridSkeleton';
import { PhotoRow } from './PhotoRow';
import { useStyles } from './styles';
import { useGridLayout } from './useGridLayout';
import { useScrollAnchor } from './useScrollAnchor';
import { useVisibleRange } from './useVisibleRange';

const NO_PHOTOS = [];
// About three rows beyond each edge of the viewport.
const DRAW_DISTANCE = 300;
// A fast scroll mounts extra rows ahead, and FlashList would keep all of them.
const MAX_SPARE_ROW_COUNT = 6;
const PREFETCH_SCREEN_COUNT = 2;

function getImpliedYear(album) {
  const startYear = album?.startDate?.slice(0, 4);
  return album?.endDate?.startsWith(startYear) ? startYear : undefined;
}

/**
 * The paged grid of `query`, which is `usePhotosQuery(source)`, with its
 * loading and error states and the actions of `selection`. `source` must keep
 * its identity between renders, or every cell renders again.
 */
export const PhotoGrid = observer(function PhotoGrid({
  source,
  query,
  selection,
  album,
  hasDayHeaders = false,
  header,
  emptyState,
  onRefresh = query.refetch,
}) {
  const styles = useStyles();
  const navigation = useNavigation();
  const bottomInset = useBottomInset();
  const { columnCount } = useGridLayout();
  const refreshControl = usePullToRefresh(onRefresh);
  const [actionsHeight, setActionsHeight] = useState(0);
  const listRef = useRef(null);
  useScrollToTop(listRef);

  const photos = query.data?.photos ?? NO_PHOTOS;
  const impliedYear = getImpliedYear(album);
  const rows = useMemo(
    () => (hasDayHeaders ? buildDayRows : buildPhotoRows)(photos, columnCount),
    [photos, columnCount, hasDayHeaders],
  );
  const recordAnchor = useScrollAnchor(listRef, columnCount);
  const visibleRange = useVisibleRange(listRef);

  const openViewer = useCallback(
    photoId => navigation.navigate('Viewer', { source, photoId }),
    [navigation, source],
  );

  const renderRow = useCallback(
    ({ item: row, index }) =>
      row.type === 'day' ? (
        <DayHeader
          day={row.day}
          placeNames={row.placeNames}
          impliedYear={impliedYear}
        />
      ) : (
        <PhotoRow
          photos={row.photos}
          rowIndex={index}
          columnCount={columnCount}
          visibleRange={visibleRange}
          selection={selection}
          onOpen={openViewer}
        />
      ),
    [columnCount, impliedYear, openViewer, selection, visibleRange],
  );

  function handleScroll(event) {
    // A scroll event can arrive after the list has unmounted.
    if (listRef.current) {
      visibleRange.update();
      recordAnchor(event);
    }
  }

  function renderPlaceholder() {
    if (query.data) {
      return query.hasNextPage ? null : emptyState;
    }
    return query.error ? (
      <ErrorState
        isArtworkOptional
        error={query.error}
        isRetrying={query.isFetching}
        // An album's summary already has the screen's primary button.
        retryVariant={album ? 'secondary' : 'primary'}
        onRetry={onRefresh}
      />
    ) : (
      <GridSkeleton hasDayHeader={hasDayHeaders} />
    );
  }

  return (
    <View style={styles.fill}>
      <RecyclingList
        ref={listRef}
        testID="photo-grid"
        data={rows}
        renderItem={renderRow}
        keyExtractor={row => row.key}
        getItemType={row => row.type}
        ListHeaderComponent={header}
        ListEmptyComponent={renderPlaceholder()}
        ListFooterComponent={<GridFooter query={query} />}
        drawDistance={DRAW_DISTANCE}
        maxItemsInRecyclePool={MAX_SPARE_ROW_COUNT}
        onScroll={handleScroll}
        onCommitLayoutEffect={visibleRange.update}
        onEndReached={query.loadNextPage}
        onEndReachedThreshold={PREFETCH_SCREEN_COUNT}
        refreshControl={refreshControl}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          {
            paddingBottom:
              bottomInset + (selection.isActive ? actionsHeight : 0),
          },
        ]}
      />
      <SelectionActions
        selection={selection}
        photos={photos}
        album={album}
        onLayout={event => setActionsHeight(event.nativeEvent.layout.height)}
      />
    </View>
  );
});
