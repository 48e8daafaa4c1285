import { View } from 'react-native';
import { loadImageBlob } from '../../platform/imageCache';
import { mediaStyle } from '../mediaStyle';
import { useObjectUrl } from '../useObjectUrl';

export function CachedImage({
  source,
  resizeMode = 'cover',
  style,
  onLoad,
  onError,
  ...viewProps
}) {
  const { objectUrl, hasFailed } = useObjectUrl(source, loadImageBlob, onError);

  function handleLoad({ target }) {
    const { naturalWidth: width, naturalHeight: height } = target;
    onLoad?.({ nativeEvent: { width, height } });
  }

  return (
    <View
      {...viewProps}
      dataSet={{ uri: source.uri, loading: !objectUrl && !hasFailed }}
      style={[{ overflow: 'hidden' }, style]}
    >
      {objectUrl && (
        <img
          alt=""
          src={objectUrl}
          style={{
            ...mediaStyle,
            objectFit: resizeMode,
            pointerEvents: 'none',
          }}
          onLoad={handleLoad}
          onError={onError}
        />
      )}
    </View>
  );
}
