import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { RecyclingList } from '@/components/atoms';
import { useToast } from '@/components/template';
import { GridFooter } from '@/components/template/PhotoGrid/GridFooter';
import { GridRow } from '@/components/template/PhotoGrid/GridRow';
import { useGridLayout } from '@/components/template/PhotoGrid/useGridLayout';
import { AssetCell } from '../AssetCell/AssetCell';
import { AssetDayHeader } from '../AssetDayHeader/AssetDayHeader';
import { buildAssetRows, listDayAssets } from '../assetRows';

const PREFETCH_SCREEN_COUNT = 2;

/** `query` is `useDeviceAssetsQuery()`, with at least one asset. */
export function AssetGrid({ query, selection, header, bottomInset }) {
  const { t } = useTranslation('uploads');
  const showToast = useToast();
  const { columnCount } = useGridLayout();
  const rows = useMemo(
    () => buildAssetRows(query.assets, columnCount),
    [query.assets, columnCount],
  );

  // The day may continue in pages that are not loaded.
  async function selectDay([firstAsset]) {
    try {
      const assets = await query.loadAssetsUntil(
        loaded => listDayAssets(loaded, firstAsset).at(-1) !== loaded.at(-1),
      );
      selection.replaceSelection([
        ...selection.filterSelected(assets),
        ...listDayAssets(assets, firstAsset),
      ]);
    } catch {
      showToast(t('library.failed'), { isError: true });
    }
  }

  function deselectDay(dayAssets) {
    const dayAssetSet = new Set(dayAssets);
    selection.replaceSelection(
      selection
        .filterSelected(query.assets)
        .filter(asset => !dayAssetSet.has(asset)),
    );
  }

  function renderRow({ item: row }) {
    if (row.type === 'day') {
      return (
        <AssetDayHeader
          day={row.day}
          assets={row.assets}
          selection={selection}
          onSelect={selectDay}
          onDeselect={deselectDay}
        />
      );
    }
    return (
      <GridRow
        columnCount={columnCount}
        renderCell={columnIndex =>
          row.photos[columnIndex] && (
            <AssetCell asset={row.photos[columnIndex]} selection={selection} />
          )
        }
      />
    );
  }

  return (
    <RecyclingList
      data={rows}
      renderItem={renderRow}
      keyExtractor={row => row.key}
      getItemType={row => row.type}
      contentContainerStyle={{ paddingBottom: bottomInset }}
      ListHeaderComponent={header}
      ListFooterComponent={<GridFooter query={query} />}
      onEndReached={query.loadNextPage}
      onEndReachedThreshold={PREFETCH_SCREEN_COUNT}
    />
  );
}
