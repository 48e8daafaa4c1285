import { buildPlacesRoute } from '@homeroll/common/journey/route';
import { useMemo } from 'react';
import { View } from 'react-native';
import { RouteMap } from '../RouteMap/RouteMap';
import { useStyles } from './styles';

/** A small, non-interactive map with one pin, labelled `name` if given. */
export function MiniMap({ name, lat, lon, accessibilityLabel, style }) {
  const styles = useStyles();
  const route = useMemo(
    () => buildPlacesRoute([{ name, lat, lon }]),
    [name, lat, lon],
  );

  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      style={[styles.frame, style]}
    >
      <RouteMap route={route} style={styles.map} />
    </View>
  );
}
