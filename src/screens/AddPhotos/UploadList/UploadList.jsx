import { observer } from 'mobx-react-lite';
import { RecyclingList } from '@/components/atoms';
import { useStores } from '@/store';
import { UploadRow } from '../UploadRow/UploadRow';

function renderRow({ item }) {
  return <UploadRow item={item} />;
}

/** Failed items precede queued ones, which may number thousands. */
export const UploadList = observer(function UploadList({
  header,
  bottomInset = 0,
}) {
  const { uploading, failed, queued, done } =
    useStores().uploadQueue.itemsByState;

  return (
    <RecyclingList
      data={[...uploading, ...failed, ...queued, ...[...done].reverse()]}
      renderItem={renderRow}
      keyExtractor={item => String(item.id)}
      ListHeaderComponent={header}
      contentContainerStyle={{ paddingBottom: bottomInset }}
    />
  );
});
