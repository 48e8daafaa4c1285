import ImageOff from 'lucide-react-native/icons/image-off';
import Plus from 'lucide-react-native/icons/plus';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/atoms';
import { EmptyState } from '@/components/molecules';
import { Header, Screen, useBottomInset } from '@/components/template';
import { GridSkeleton } from '@/components/template/PhotoGrid/GridSkeleton';
import { useDeviceAssetsQuery } from '@/services';
import { useStores } from '@/store';
import { SelectionStore } from '@/store/SelectionStore';
import { useWindowLayout } from '@/theme';
import { AssetGrid } from './AssetGrid/AssetGrid';
import { LimitedAccessNotice } from './LimitedAccessNotice/LimitedAccessNotice';

/** Android's photo library. Unlike the system picker, it keeps locations. */
export function DevicePhotosScreen({ navigation, route }) {
  const { t } = useTranslation('uploads');
  const { albumId } = route.params;
  const { uploadQueue } = useStores();
  const query = useDeviceAssetsQuery();
  const [selection] = useState(() => new SelectionStore());
  const { isLandscape, isTablet } = useWindowLayout();
  // A wide header has room, and a footer would take the height of a grid row.
  const isActionInHeader = isLandscape || isTablet;
  const bottomInset = useBottomInset();
  const { assets } = query;

  function addAssets(selectedAssets) {
    // Emptied at once, so that a second tap during the transition adds nothing.
    selection.endSelection();
    const files = selectedAssets.map(asset => asset.file).reverse();
    uploadQueue.addFiles({ albumId, files });
    navigation.popTo('AddPhotos', { albumId });
  }

  function renderContent() {
    const notice = <LimitedAccessNotice onAccessChange={query.refetch} />;
    if (assets?.length > 0) {
      return (
        <AssetGrid
          query={query}
          selection={selection}
          header={notice}
          bottomInset={isActionInHeader ? bottomInset : 0}
        />
      );
    }
    if (assets) {
      return (
        <>
          {notice}
          <EmptyState
            icon={ImageOff}
            title={t('library.emptyTitle')}
            message={t('library.emptyMessage')}
          />
        </>
      );
    }
    if (query.error) {
      return (
        <EmptyState
          icon={TriangleAlert}
          iconColor="danger"
          title={t('library.failed')}
          action={{
            label: t('common:retry'),
            icon: RotateCw,
            isBusy: query.isFetching,
            onPress: () => query.refetch(),
          }}
        />
      );
    }
    return <GridSkeleton hasDayHeader />;
  }

  const addButton = assets?.length > 0 && (
    <AddButton
      assets={assets}
      selection={selection}
      isCompact={isActionInHeader}
      onAdd={addAssets}
    />
  );

  return (
    <Screen
      header={
        <Header title={t('library.title')} onClose={navigation.goBack}>
          {isActionInHeader && addButton}
        </Header>
      }
      footer={!isActionInHeader && addButton}
      hasUploadIndicator={false}
    >
      {renderContent()}
    </Screen>
  );
}

const AddButton = observer(function AddButton({
  assets,
  selection,
  isCompact,
  onAdd,
}) {
  const { t } = useTranslation('uploads');
  const selectedAssets = selection.filterSelected(assets);
  const count = selectedAssets.length;

  return (
    <Button
      variant="primary"
      isCompact={isCompact}
      icon={Plus}
      label={count > 0 ? t('library.add', { count }) : t('library.addNone')}
      isDisabled={count === 0}
      onPress={() => onAdd(selectedAssets)}
    />
  );
});
