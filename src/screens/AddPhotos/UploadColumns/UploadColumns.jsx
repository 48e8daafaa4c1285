import { ScrollView, View } from 'react-native';
import { useBottomInset } from '@/components/template';
import { UploadList } from '../UploadList/UploadList';
import { UploadSummary } from '../UploadSummary/UploadSummary';
import { useStyles } from './styles';

/** The queue in a wide window: its summary and `actions` beside its items. */
export function UploadColumns({ actions }) {
  const styles = useStyles();
  const bottomInset = useBottomInset();

  return (
    <View style={styles.row}>
      <View style={styles.panel}>
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={{ paddingBottom: bottomInset }}
        >
          <UploadSummary />
          <View style={styles.actions}>{actions}</View>
        </ScrollView>
      </View>
      <View style={styles.list}>
        <UploadList bottomInset={bottomInset} />
      </View>
    </View>
  );
}
