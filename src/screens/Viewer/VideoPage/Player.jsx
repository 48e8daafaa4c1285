import { useState } from 'react';
import { View } from 'react-native';
import { Spinner } from '@/components/atoms';
import { usePlatform } from '@/store';
import { useStyles } from './styles';

/**
 * One attempt to play `media`. It starts at `positionSecRef` and updates it, so
 * the attempt after a token refresh continues where this one stopped.
 */
export function Player({ media, size, positionSecRef }) {
  const { VideoPlayer } = usePlatform();
  const styles = useStyles();
  const [startPositionSec] = useState(() => positionSecRef.current);
  const [isLoaded, setIsLoaded] = useState(false);

  return (
    <>
      {/* The native player is black until it loads, and would hide the poster. */}
      <VideoPlayer
        source={media.source}
        isPaused={false}
        startPositionSec={startPositionSec}
        onProgress={positionSec => {
          positionSecRef.current = positionSec;
        }}
        onLoad={() => setIsLoaded(true)}
        onError={media.onError}
        style={[size, !isLoaded && styles.hidden]}
      />
      {!isLoaded && (
        <View style={styles.spinnerBadge}>
          <Spinner color="viewerText" />
        </View>
      )}
    </>
  );
}
