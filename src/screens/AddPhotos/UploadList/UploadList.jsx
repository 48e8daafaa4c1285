import { FlashList } from '@shopify/flash-list';
import { observer } from 'mobx-react-lite';
import { View } from 'react-native';
import { useStores } from '@/store';
import { UploadRow } from '../UploadRow/UploadRow';
import { UploadSummary } from '../UploadSummary/UploadSummary';
import { useStyles } from './styles';

// By default FlashList holds the first visible row still, and would follow it
// to the end of the list when it finishes.
const UNANCHORED_SCROLL = { disabled: true };

function renderRow({ item }) {
  return <UploadRow item={item} />;
}

/** Failed items precede queued ones, which may number thousands. */
export const UploadList = observer(function UploadList() {
  const styles = useStyles();
  const { uploading, failed, queued, done } =
    useStores().uploadQueue.itemsByState;

  return (
    <View style={styles.column}>
      <FlashList
        data={[...uploading, ...failed, ...queued, ...[...done].reverse()]}
        renderItem={renderRow}
        keyExtractor={item => String(item.id)}
        ListHeaderComponent={UploadSummary}
        maintainVisibleContentPosition={UNANCHORED_SCROLL}
      />
    </View>
  );
});
