import FastImage from '@d11/react-native-fast-image';

/** Shows the first frame of the local video `uri`, which Glide decodes. */
export function VideoFrame({ uri, style, onError }) {
  return (
    <FastImage
      source={{ uri }}
      resizeMode="cover"
      style={style}
      onError={onError}
    />
  );
}
