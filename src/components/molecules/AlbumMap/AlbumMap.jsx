import { useNavigation } from '@react-navigation/native';
import Maximize from 'lucide-react-native/icons/maximize-2';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Button } from '@/components/atoms/Button/Button';
import { Icon } from '@/components/atoms/Icon/Icon';
import { Text } from '@/components/atoms/Text/Text';
import { useIsOffline, useStores } from '@/store';
import { RouteMap } from '../RouteMap/RouteMap';
import { AlbumMapSkeleton } from './AlbumMapSkeleton';
import { describeMap, formatJourneySummary } from './describeJourney';
import { AddJourneyPrompt } from './AddJourneyPrompt';
import { useStyles } from './styles';
import { useAlbumRoute } from './useAlbumRoute';
import { useMapHeight } from './useMapHeight';

const MAX_SUMMARY_FONT_SCALE = 1.2;

// The expand icon, the summary or the Add button, and the attribution.
function getObstacles({ width, height }) {
  return [
    { x: width - 31, y: 31, width: 42, height: 42 },
    { x: width - 92, y: height - 37, width: 164, height: 34 },
    { x: width - 140, y: height - 7, width: 280, height: 14 },
  ];
}

/** The top of an album: its map, or a prompt for its owner to add a journey. */
export function AlbumMap({ album, style }) {
  const { t } = useTranslation('journey');
  const styles = useStyles();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const { session } = useStores();
  const height = useMapHeight();
  const { route, isPending } = useAlbumRoute(album);

  if (isPending) {
    return <AlbumMapSkeleton style={style} />;
  }

  const canAddJourney =
    album.ownerId === session.userId && album.stops.length === 0;
  const openForm = () =>
    navigation.navigate('AlbumForm', { albumId: album.id });

  if (!route) {
    return canAddJourney ? (
      <AddJourneyPrompt
        onPress={openForm}
        isDisabled={isOffline}
        style={style}
      />
    ) : null;
  }

  const summary = formatJourneySummary(t, album);

  return (
    <View style={[styles.frame, style]}>
      <Pressable
        role="button"
        aria-label={describeMap(t, album, route)}
        accessibilityHint={t('openHint')}
        style={styles.grow}
        onPress={() => navigation.navigate('Journey', { albumId: album.id })}
      >
        {({ pressed }) => (
          <>
            <RouteMap
              route={route}
              getObstacles={getObstacles}
              style={[styles.grow, { height }]}
            />
            <View style={[styles.expand, pressed && styles.pressed]}>
              <Icon icon={Maximize} size={18} maxFontScale={1} />
            </View>
            {summary !== '' && (
              <View style={styles.summary}>
                <Text
                  variant="label"
                  color="background"
                  maxFontSizeMultiplier={MAX_SUMMARY_FONT_SCALE}
                >
                  {summary}
                </Text>
              </View>
            )}
          </>
        )}
      </Pressable>
      {canAddJourney && (
        <Button
          isCompact
          icon={Plus}
          label={t('addJourney')}
          isDisabled={isOffline}
          onPress={openForm}
          style={styles.addJourney}
        />
      )}
    </View>
  );
}
