import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { fetchBlob } from '../../fetchBlob';
import { mediaStyle } from '../mediaStyle';
import { useObjectUrl } from '../useObjectUrl';

function ignoreInterruptedPlayback(error) {
  // play() rejects with AbortError when pause() or unmounting comes first.
  if (error.name !== 'AbortError') {
    throw error;
  }
}

export function VideoPlayer({
  source,
  isPaused,
  startPositionSec = 0,
  style,
  onProgress,
  onLoad,
  onError,
}) {
  const { objectUrl, hasFailed } = useObjectUrl(source, fetchBlob, onError);
  const [loadedVideo, setLoadedVideo] = useState(null);

  useEffect(() => {
    if (isPaused) {
      loadedVideo?.pause();
    } else {
      loadedVideo?.play().catch(ignoreInterruptedPlayback);
    }
  }, [isPaused, loadedVideo]);

  function handleLoadedData({ target }) {
    target.currentTime = startPositionSec;
    setLoadedVideo(target);
    onLoad?.();
  }

  return (
    <View
      dataSet={{ uri: source.uri, loading: !objectUrl && !hasFailed }}
      style={style}
    >
      {objectUrl && (
        <video
          key={objectUrl}
          controls
          playsInline
          src={objectUrl}
          style={mediaStyle}
          onLoadedData={handleLoadedData}
          onTimeUpdate={({ target }) => onProgress?.(target.currentTime)}
          onError={onError}
        />
      )}
    </View>
  );
}
