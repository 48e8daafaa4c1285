import Video from 'react-native-video';

/**
 * Shows the first frame of the local video `uri`. No image loader on iOS reads
 * video, so this is a paused player. While muted, it does not activate the
 * audio session, and other apps keep playing. External playback is off, or
 * AirPlay would move the frame to a television.
 */
export function VideoFrame({ uri, style, onError }) {
  return (
    <Video
      source={{ uri }}
      paused
      muted
      allowsExternalPlayback={false}
      resizeMode="cover"
      style={style}
      onError={onError}
    />
  );
}
