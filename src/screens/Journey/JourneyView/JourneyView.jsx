import MapIcon from 'lucide-react-native/icons/map';
import Scan from 'lucide-react-native/icons/scan';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, Skeleton } from '@/components/atoms';
import { EmptyState } from '@/components/molecules';
import { describeMap } from '@/components/molecules/AlbumMap/describeJourney';
import { useAlbumRoute } from '@/components/molecules/AlbumMap/useAlbumRoute';
import { RouteMap } from '@/components/molecules/RouteMap/RouteMap';
import { useBottomInset } from '@/components/template';
import { useWindowLayout } from '@/theme';
import { Itinerary } from '../Itinerary/Itinerary';
import { useStyles } from './styles';

// The button that shows the whole map.
function getObstacles({ width }) {
  return [{ x: width - 31, y: 31, width: 42, height: 42 }];
}

export function JourneyView({ album, onBack }) {
  const { t } = useTranslation('journey');
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const insets = useSafeAreaInsets();
  const { isLandscape } = useWindowLayout();
  const { route, isPending } = useAlbumRoute(album);
  const [focus, setFocus] = useState({});

  if (isPending) {
    return <Skeleton style={styles.fill} />;
  }
  if (!route) {
    return (
      <EmptyState
        icon={MapIcon}
        title={t('noMap.title')}
        message={t('noMap.message')}
        action={{ label: t('noMap.action'), onPress: onBack }}
      />
    );
  }

  const hasItinerary = album.legs.length > 0;
  // The home bar must not cover the attribution.
  const mapInset = hasItinerary && !isLandscape ? 0 : bottomInset;

  return (
    <View style={[styles.fill, isLandscape && styles.sideBySide]}>
      <View
        style={[
          styles.fill,
          mapInset > 0 && [styles.bottomEdge, { marginBottom: mapInset }],
          insets.left > 0 && styles.leftEdge,
          insets.right > 0 && !hasItinerary && styles.rightEdge,
        ]}
      >
        <View
          accessible
          role="img"
          aria-label={describeMap(t, album, route)}
          style={styles.fill}
        >
          <RouteMap
            isInteractive
            route={route}
            focus={focus}
            getObstacles={getObstacles}
            style={styles.fill}
          />
        </View>
        <IconButton
          isOutlined
          icon={Scan}
          size={18}
          accessibilityLabel={t('showAll')}
          onPress={() => setFocus({})}
          style={styles.showAll}
        />
      </View>
      {hasItinerary && (
        <Itinerary
          journey={album}
          selectedIndex={focus.stopIndex}
          onSelect={stopIndex => setFocus({ stopIndex })}
          style={isLandscape ? styles.sidePanel : styles.bottomPanel}
        />
      )}
    </View>
  );
}
