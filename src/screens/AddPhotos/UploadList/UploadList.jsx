import { observer } from 'mobx-react-lite';
import { View } from 'react-native';
import { RecyclingList } from '@/components/atoms';
import { useStores } from '@/store';
import { UploadRow } from '../UploadRow/UploadRow';
import { UploadSummary } from '../UploadSummary/UploadSummary';
import { useStyles } from './styles';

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
      <RecyclingList
        data={[...uploading, ...failed, ...queued, ...[...done].reverse()]}
        renderItem={renderRow}
        keyExtractor={item => String(item.id)}
        ListHeaderComponent={UploadSummary}
      />
    </View>
  );
});
