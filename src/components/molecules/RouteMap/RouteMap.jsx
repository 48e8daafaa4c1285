import { buildLines } from '@homeroll/common/journey/lines';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/atoms/Text/Text';
import { useTileSettings } from '@/services';
import { usePlatform } from '@/store';
import { useTheme } from '@/theme';
import { MapMarker } from './MapMarker';
import { useStyles } from './styles';
import { useRouteView } from './useRouteView';

// The width of the built-in basemap's attribution at its regular font size.
const ATTRIBUTION_WIDTH = 280;

function MeasuredRouteMap({ route, tiles, isInteractive, ...viewOptions }) {
  const { MapCanvas } = usePlatform();
  const { scheme } = useTheme();
  const lines = useMemo(() => buildLines(route, scheme), [route, scheme]);
  const { camera, markers, setCurrentZoom } = useRouteView(route, viewOptions);

  return (
    <MapCanvas
      size={viewOptions.size}
      scheme={scheme}
      tiles={tiles}
      camera={camera}
      lines={lines}
      markers={markers}
      renderMarker={marker => <MapMarker marker={marker} />}
      isInteractive={isInteractive}
      onZoomChange={isInteractive ? setCurrentZoom : undefined}
    />
  );
}

/**
 * Draws a memoized `route` (see buildRoute), fitted to the size that `style`
 * gives it. `getObstacles(size)` returns the boxes of the controls on top. Each
 * new `focus` object moves the camera: to `focus.stopIndex`, or without one to
 * the whole route.
 */
export function RouteMap({
  route,
  getObstacles,
  focus,
  isInteractive = false,
  style,
}) {
  const styles = useStyles();
  const tiles = useTileSettings();
  const [size, setSize] = useState(null);
  const isNarrow = size?.width < ATTRIBUTION_WIDTH;

  function handleLayout({ nativeEvent: { layout } }) {
    const { width, height } = layout;
    const hasChanged = width !== size?.width || height !== size?.height;
    if (width > 0 && height > 0 && hasChanged) {
      setSize({ width, height });
    }
  }

  return (
    <View
      testID="route-map"
      onLayout={handleLayout}
      style={[styles.map, !isInteractive && styles.nonInteractive, style]}
    >
      {size && (
        <MeasuredRouteMap
          route={route}
          tiles={tiles}
          size={size}
          getObstacles={getObstacles}
          focus={focus}
          isInteractive={isInteractive}
        />
      )}
      {tiles && (
        <View style={styles.attribution}>
          <Text
            color="textMuted"
            allowFontScaling={false}
            style={[styles.attributionText, isNarrow && styles.narrowText]}
          >
            {tiles.attribution}
          </Text>
        </View>
      )}
    </View>
  );
}
