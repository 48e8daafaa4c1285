import { useTranslation } from 'react-i18next';
import { Skeleton } from '@/components/atoms';
import { AlbumGoneState, ErrorState } from '@/components/molecules';
import { Header, Screen } from '@/components/template';
import { useAlbumQuery } from '@/services';
import { JourneyView } from './JourneyView/JourneyView';
import { useStyles } from './styles';

export function JourneyScreen({ navigation, route }) {
  const { t } = useTranslation('journey');
  const styles = useStyles();
  const albumQuery = useAlbumQuery(route.params.albumId);
  const { data: album, error } = albumQuery;

  function renderContent() {
    if (error?.status === 404) {
      return <AlbumGoneState onBack={() => navigation.popTo('Tabs')} />;
    }
    if (album) {
      return <JourneyView album={album} onBack={navigation.goBack} />;
    }
    if (error) {
      return (
        <ErrorState
          error={error}
          onRetry={albumQuery.refetch}
          isRetrying={albumQuery.isFetching}
        />
      );
    }
    return <Skeleton style={styles.skeleton} />;
  }

  return (
    <Screen
      header={
        <Header title={album?.title ?? t('title')} onBack={navigation.goBack} />
      }
    >
      {renderContent()}
    </Screen>
  );
}
