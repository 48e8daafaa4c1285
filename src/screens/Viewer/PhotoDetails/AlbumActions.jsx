import ImageMinus from 'lucide-react-native/icons/image-minus';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/atoms';
import { ListRow } from '@/components/molecules';
import { useErrorToast, useToast } from '@/components/template';
import { useUpdateAlbumMutation } from '@/services';
import { useIsOffline, useStores } from '@/store';
import { useStyles } from './styles';

/** `album` is undefined when the Viewer shows search results. */
export function AlbumActions({ photo, album, actions }) {
  const { t } = useTranslation('viewer');
  const styles = useStyles();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const isOffline = useIsOffline();
  const { userId } = useStores().session;
  const albumMutation = useUpdateAlbumMutation(album?.id);
  const { canRemove, canAddToAlbum } = actions.getPermissions([photo]);
  const isCover = album?.coverPhotoIds[0] === photo.id;

  async function makeCover() {
    try {
      await albumMutation.mutateAsync({ coverPhotoIds: [photo.id] });
      showToast(t('cover.saved'));
    } catch (error) {
      showErrorToast(error);
    }
  }

  const rows = [
    album?.ownerId === userId && {
      icon: Star,
      title: isCover ? t('cover.current') : t('cover.make'),
      isDisabled: isOffline || isCover || albumMutation.isPending,
      onPress: makeCover,
    },
    canAddToAlbum && {
      icon: ImagePlus,
      title: t('info.addToAlbum'),
      isDisabled: isOffline,
      onPress: () => actions.addToAlbum([photo]),
    },
    canRemove && {
      icon: ImageMinus,
      title: t('info.removeFromAlbum'),
      isDisabled: isOffline,
      onPress: () => actions.removeFromAlbum([photo]),
    },
  ].filter(Boolean);

  if (rows.length === 0) {
    return null;
  }
  return (
    <View style={styles.actions}>
      {rows.map(({ icon, ...rowProps }) => (
        <ListRow
          key={rowProps.title}
          leading={
            <Icon
              icon={icon}
              color={rowProps.isDisabled ? 'disabled' : 'text'}
            />
          }
          trailing={null}
          {...rowProps}
        />
      ))}
    </View>
  );
}
