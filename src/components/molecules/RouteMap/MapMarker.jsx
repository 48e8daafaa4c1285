import { View } from 'react-native';
import { ModeBadge } from '@/components/atoms/ModeBadge/ModeBadge';
import { StopPin } from '@/components/atoms/StopPin/StopPin';
import { Text } from '@/components/atoms/Text/Text';
import { useStyles } from './styles';

/** Draws one result of layoutMarkers, at the size that the layout reserved. */
export function MapMarker({ marker }) {
  const styles = useStyles();
  const size = { width: marker.width, height: marker.height };

  if (marker.kind === 'pin') {
    return <StopPin text={marker.text} isStart={marker.isStart} style={size} />;
  }
  if (marker.kind === 'mode') {
    return <ModeBadge mode={marker.mode} style={size} />;
  }
  return (
    // The native maps size a marker by its first view, so it must not flatten.
    <View collapsable={false} style={[styles[marker.alignment], size]}>
      <View style={styles.label}>
        <Text
          variant="label"
          color="background"
          numberOfLines={1}
          allowFontScaling={false}
        >
          {marker.text}
        </Text>
      </View>
    </View>
  );
}
