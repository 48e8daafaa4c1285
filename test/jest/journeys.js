import { fireEvent, screen } from '@testing-library/react-native';

export const LISBON = {
  name: 'Lisbon',
  country: 'Portugal',
  lat: 38.72,
  lon: -9.14,
};
export const COIMBRA = {
  name: 'Coimbra',
  country: 'Portugal',
  lat: 40.2,
  lon: -8.42,
};
export const PORTO = {
  name: 'Porto',
  country: 'Portugal',
  lat: 41.15,
  lon: -8.61,
};
export const TOKYO = {
  name: 'Tokyo',
  country: 'Japan',
  lat: 35.69,
  lon: 139.69,
};

/** Returns the `stops` and `legs` of an album, with straight geometry. */
export function buildJourney(places, legModes) {
  return {
    stops: places.map((place, order) => ({
      id: `stop-${order}`,
      order,
      ...place,
    })),
    legs: legModes.map((mode, index) => ({
      mode,
      geometry:
        mode === 'plane'
          ? null
          : places.slice(index, index + 2).map(({ lon, lat }) => [lon, lat]),
    })),
  };
}

/** Gives the map on screen a size, which mounts its MapCanvas. */
export async function layOutMap() {
  const map = await screen.findByTestId('route-map');
  fireEvent(map, 'layout', {
    nativeEvent: { layout: { width: 390, height: 312 } },
  });
}

export function getMapCanvasProps() {
  return screen.getByTestId('map-canvas').props;
}
