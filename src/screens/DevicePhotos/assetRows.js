import { buildDayRows } from '@/components/template/PhotoGrid/gridRows';

/** Returns the rows of `buildDayRows`, with `assets` added to each day row. */
export function buildAssetRows(assets, columnCount) {
  const rows = buildDayRows(assets, columnCount);
  let dayRow;
  for (const row of rows) {
    if (row.type === 'day') {
      dayRow = Object.assign(row, { assets: [] });
    } else {
      dayRow.assets.push(...row.photos);
    }
  }
  return rows;
}

/** Returns the consecutive assets of one day, starting at `firstAsset`. */
export function listDayAssets(assets, firstAsset) {
  const startIndex = assets.findIndex(({ id }) => id === firstAsset.id);
  const laterAssets = assets.slice(startIndex);
  const endIndex = laterAssets.findIndex(
    ({ takenAt }) => takenAt !== firstAsset.takenAt,
  );
  return endIndex === -1 ? laterAssets : laterAssets.slice(0, endIndex);
}
