import { useNavigation } from '@react-navigation/native';
import Link from 'lucide-react-native/icons/link';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/atoms';
import {
  Header,
  StartSelectionButton,
  useConfirm,
  useErrorToast,
  useToast,
} from '@/components/template';
import { useDeleteAlbumMutation } from '@/services';
import { useIsOffline, useStores } from '@/store';

function OwnerActions({ album, onDeleted }) {
  const { t } = useTranslation('album');
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const confirm = useConfirm();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const deleteMutation = useDeleteAlbumMutation(album.id);
  const params = { albumId: album.id };

  async function deleteAlbum() {
    const isConfirmed = await confirm({
      title: t('delete.title', { albumTitle: album.title }),
      message: t('delete.message'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    try {
      await deleteMutation.mutateAsync();
      onDeleted();
      showToast(t('delete.succeeded'));
    } catch (error) {
      showErrorToast(error);
    }
  }

  return (
    <>
      <IconButton
        icon={Link}
        accessibilityLabel={t('share')}
        isDisabled={isOffline}
        onPress={() => navigation.navigate('ShareAlbum', params)}
      />
      <IconButton
        icon={Pencil}
        accessibilityLabel={t('edit')}
        isDisabled={isOffline}
        onPress={() => navigation.navigate('AlbumForm', params)}
      />
      <IconButton
        icon={Trash}
        accessibilityLabel={t('delete.action')}
        isBusy={deleteMutation.isPending}
        isDisabled={isOffline}
        onPress={deleteAlbum}
      />
    </>
  );
}

/** `album` is undefined while it loads. */
export function AlbumHeader({ album, selection, onDeleted }) {
  const navigation = useNavigation();
  const { userId } = useStores().session;

  return (
    <Header onBack={navigation.goBack}>
      {album?.photoCount > 0 && <StartSelectionButton selection={selection} />}
      {album?.ownerId === userId && (
        <OwnerActions album={album} onDeleted={onDeleted} />
      )}
    </Header>
  );
}
