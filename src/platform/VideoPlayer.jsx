import Video from 'react-native-video';

export function VideoPlayer({
  source,
  isPaused,
  startPositionSec = 0,
  style,
  onProgress,
  onLoad,
  onError,
}) {
  return (
    <Video
      source={{ ...source, startPosition: Math.round(startPositionSec * 1000) }}
      paused={isPaused}
      controls
      resizeMode="contain"
      ignoreSilentSwitch="ignore"
      style={style}
      onProgress={({ currentTime }) => onProgress?.(currentTime)}
      onLoad={onLoad}
      onError={onError}
    />
  );
}
