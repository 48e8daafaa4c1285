import ImagesIcon from 'lucide-react-native/icons/images';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/atoms';
import { EmptyState } from '@/components/molecules';
import {
  Header,
  PhotoGrid,
  Screen,
  SelectionHeader,
  StartSelectionButton,
  useSelection,
} from '@/components/template';
import { usePhotosQuery } from '@/services';
import { useStyles } from './styles';

const SOURCE = { filters: { hasAlbum: false } };

export function PhotosInNoAlbumScreen({ navigation }) {
  const { t } = useTranslation('album');
  const styles = useStyles();
  const query = usePhotosQuery(SOURCE);
  const selection = useSelection();
  const hasPhotos = query.data?.photos.length > 0;

  return (
    <Screen
      header={
        <SelectionHeader
          selection={selection}
          query={query}
          totalCount={query.data?.totalCount}
        >
          <Header title={t('noAlbum.title')} onBack={navigation.goBack}>
            {hasPhotos && <StartSelectionButton selection={selection} />}
          </Header>
        </SelectionHeader>
      }
    >
      <PhotoGrid
        hasDayHeaders
        source={SOURCE}
        query={query}
        selection={selection}
        header={
          hasPhotos ? (
            <Text color="textMuted" style={styles.message}>
              {t('noAlbum.message')}
            </Text>
          ) : null
        }
        emptyState={
          <EmptyState
            icon={ImagesIcon}
            title={t('noAlbum.emptyTitle')}
            message={t('noAlbum.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
