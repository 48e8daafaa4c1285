import { useState } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/atoms';
import {
  Columns,
  ErrorState,
  ListSkeleton,
  SectionHeading,
  SheetPresence,
} from '@/components/molecules';
import { Header, Screen } from '@/components/template';
import { useAlbumQuery, useShareLinksQuery } from '@/services';
import { useWindowLayout } from '@/theme';
import { ActiveLinks } from './ActiveLinks';
import { HomeNetworkNotice } from './HomeNetworkNotice';
import { NewLinkSheet } from './NewLinkSheet';
import { ShareLinkForm } from './ShareLinkForm';
import { ShareLinkSkeleton } from './ShareLinkSkeleton';
import { useStyles } from './styles';

// Trans would parse markup in a title that it received as a value.
function AlbumTitle({ album }) {
  return <Text variant="bodyBold">{album.title}</Text>;
}

function Introduction({ album }) {
  const { t } = useTranslation('share');

  return (
    <Text color="textMuted">
      <Trans
        t={t}
        i18nKey="introduction"
        components={{ albumTitle: <AlbumTitle album={album} /> }}
      />
    </Text>
  );
}

export function ShareAlbumScreen({ navigation, route }) {
  const { t } = useTranslation('share');
  const styles = useStyles();
  const { hasTwoColumns } = useWindowLayout();
  const { albumId } = route.params;
  const { data: album, error, isFetching, refetch } = useAlbumQuery(albumId);
  const linksQuery = useShareLinksQuery(albumId);
  const [newLink, setNewLink] = useState(null);
  const header = <Header title={t('title')} onBack={navigation.goBack} />;

  if (error && (!album || error.status === 404)) {
    return (
      <Screen header={header}>
        <ErrorState error={error} onRetry={refetch} isRetrying={isFetching} />
      </Screen>
    );
  }
  if (!album) {
    return (
      <Screen isScrollable hasColumns header={header}>
        <Columns left={<ListSkeleton />} right={<ShareLinkSkeleton />} />
      </Screen>
    );
  }

  return (
    <Screen isScrollable hasColumns header={header}>
      <Columns
        left={
          <>
            <Introduction album={album} />
            <ShareLinkForm albumId={album.id} onCreate={setNewLink} />
            {linksQuery.data && (
              <HomeNetworkNotice url={linksQuery.data.baseUrl} />
            )}
          </>
        }
        right={
          <View style={[styles.links, !hasTwoColumns && styles.stackedLinks]}>
            <SectionHeading title={t('activeLinks')} />
            <ActiveLinks album={album} linksQuery={linksQuery} />
          </View>
        }
      />
      <SheetPresence>
        {newLink && (
          <NewLinkSheet
            album={album}
            shareLink={newLink}
            onClose={() => setNewLink(null)}
          />
        )}
      </SheetPresence>
    </Screen>
  );
}
