import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Skeleton } from '@/components/atoms';
import { Columns, ErrorState } from '@/components/molecules';
import { Header, Screen } from '@/components/template';
import { useAlbumQuery } from '@/services';
import { AlbumEditor } from './AlbumEditor/AlbumEditor';
import { useStyles } from './styles';

function FieldSkeletons({ count }) {
  const styles = useStyles();

  return Array.from({ length: count }, (_, index) => (
    <View key={index} style={styles.skeletonField}>
      <Skeleton style={styles.skeletonLabel} />
      <Skeleton style={styles.skeletonInput} />
    </View>
  ));
}

export function AlbumFormScreen({ navigation, route }) {
  const { t } = useTranslation('albumForm');
  const albumId = route.params?.albumId;
  const albumQuery = useAlbumQuery(albumId);

  if (albumId === undefined) {
    return <AlbumEditor />;
  }
  // The placeholder lacks the journey.
  if (albumQuery.data && !albumQuery.isPlaceholderData) {
    return <AlbumEditor album={albumQuery.data} />;
  }

  const header = <Header title={t('editTitle')} onClose={navigation.goBack} />;

  if (albumQuery.error) {
    return (
      <Screen header={header}>
        <ErrorState
          error={albumQuery.error}
          onRetry={albumQuery.refetch}
          isRetrying={albumQuery.isFetching}
        />
      </Screen>
    );
  }
  return (
    <Screen header={header} isScrollable hasColumns>
      <Columns
        left={<FieldSkeletons count={4} />}
        right={<FieldSkeletons count={2} />}
      />
    </Screen>
  );
}
