import { View } from 'react-native';
import { fetchBlob } from '../../fetchBlob';
import { mediaStyle } from '../mediaStyle';
import { useObjectUrl } from '../useObjectUrl';

export function VideoFrame({ uri, style, onError }) {
  const { objectUrl, hasFailed } = useObjectUrl({ uri }, fetchBlob, onError);

  return (
    <View dataSet={{ uri, loading: !objectUrl && !hasFailed }} style={style}>
      {objectUrl && (
        <video
          muted
          src={objectUrl}
          style={{ ...mediaStyle, objectFit: 'cover' }}
          onError={onError}
        />
      )}
    </View>
  );
}
