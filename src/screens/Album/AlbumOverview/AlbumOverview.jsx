import { View } from 'react-native';
import { AlbumMap } from '@/components/molecules/AlbumMap/AlbumMap';
import { AlbumMapSkeleton } from '@/components/molecules/AlbumMap/AlbumMapSkeleton';
import { useWindowLayout } from '@/theme';
import { AlbumSummary } from '../AlbumSummary/AlbumSummary';
import { AlbumSummarySkeleton } from '../AlbumSummary/AlbumSummarySkeleton';
import { useStyles } from './styles';

/**
 * The map and the summary, side by side in landscape so that the first photos
 * stay in view. `album` is undefined while it loads.
 */
export function AlbumOverview({ album, selection }) {
  const styles = useStyles();
  const { isLandscape } = useWindowLayout();
  const mapStyle = isLandscape && styles.sideMap;

  return (
    <View style={isLandscape && styles.sideBySide}>
      {album ? (
        <AlbumMap album={album} style={mapStyle} />
      ) : (
        <AlbumMapSkeleton style={mapStyle} />
      )}
      <View style={isLandscape && styles.sideSummary}>
        {album ? (
          <AlbumSummary album={album} selection={selection} />
        ) : (
          <AlbumSummarySkeleton />
        )}
      </View>
    </View>
  );
}
