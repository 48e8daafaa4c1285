import ImagePlus from 'lucide-react-native/icons/image-plus';
import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/atoms';
import { EmptyState } from '@/components/molecules';
import {
  Header,
  Screen,
  SplitView,
  useAddPhotos,
  useBottomInset,
} from '@/components/template';
import { useIsOffline, useStores } from '@/store';
import { useWindowLayout } from '@/theme';
import { useStyles } from './styles';
import { UploadList } from './UploadList/UploadList';
import { UploadSummary } from './UploadSummary/UploadSummary';

/** Shows the whole queue. `albumId` defaults to that of its last item. */
export const AddPhotosScreen = observer(function AddPhotosScreen({
  navigation,
  route,
}) {
  const { t } = useTranslation('uploads');
  const styles = useStyles();
  const { items, pendingCount } = useStores().uploadQueue;
  const isOffline = useIsOffline();
  const { hasTwoColumns } = useWindowLayout();
  const bottomInset = useBottomInset();
  const albumId = route.params?.albumId ?? items.at(-1)?.albumId;
  const { addPhotos, isPicking } = useAddPhotos(albumId);
  const isEmpty = items.length === 0;
  const isFinished = pendingCount === 0;

  const chooseAction = {
    label: t(isEmpty ? 'choosePhotos' : 'chooseMore'),
    icon: Plus,
    isBusy: isPicking,
    isDisabled: isOffline,
    onPress: addPhotos,
  };

  const actions = (
    <View style={styles.actions}>
      <Button
        {...chooseAction}
        variant={isFinished ? 'secondary' : 'primary'}
        style={styles.action}
      />
      {isFinished && (
        <Button
          variant="primary"
          label={t('common:done')}
          onPress={() => navigation.goBack()}
          style={styles.action}
        />
      )}
    </View>
  );

  function renderContent() {
    if (isEmpty) {
      return (
        <EmptyState
          icon={ImagePlus}
          title={t('empty.title')}
          message={t('empty.message')}
          action={albumId && chooseAction}
        />
      );
    }
    return hasTwoColumns ? (
      <SplitView
        sidebar={
          <>
            <UploadSummary />
            <View style={styles.sidebarActions}>{actions}</View>
          </>
        }
      >
        <UploadList bottomInset={bottomInset} />
      </SplitView>
    ) : (
      <View style={styles.column}>
        <UploadList header={<UploadSummary />} />
      </View>
    );
  }

  return (
    <Screen
      header={<Header title={t('title')} onBack={navigation.goBack} />}
      footer={!isEmpty && !hasTwoColumns && actions}
      hasUploadIndicator={false}
    >
      {renderContent()}
    </Screen>
  );
});
