import {
  Camera,
  Map,
  Marker as MapLibreMarker,
} from '@maplibre/maplibre-react-native';
import { act, render, screen } from '@testing-library/react-native';
import sharp from 'sharp';
import MapView, { Marker, Polyline, UrlTile } from 'react-native-maps';

import { MapCanvas as AndroidMapCanvas } from './MapCanvas.android';
import { MapCanvas as IosMapCanvas } from './MapCanvas.ios';

const mockMoveCamera = jest.fn();

function mockComponent(methodName) {
  return function NativeComponent({ ref, children = null }) {
    require('react').useImperativeHandle(ref, () => ({
      [methodName]: mockMoveCamera,
    }));
    return children;
  };
}

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/caches',
  exists: async () => false,
}));
jest.mock('@maplibre/maplibre-react-native', () => ({
  Map: mockComponent(),
  Camera: mockComponent('easeTo'),
  Marker: mockComponent(),
}));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: mockComponent('animateToRegion'),
  Marker: mockComponent(),
  Polyline: mockComponent(),
  UrlTile: mockComponent(),
}));

const PROPS = {
  size: { width: 256, height: 256 },
  scheme: 'dark',
  tiles: {
    urlTemplate: 'https://photos.example.test/{z}/{x}/{y}.png',
    maxZoom: 12,
  },
  camera: { center: [10, 0], zoom: 4 },
  lines: [
    {
      id: 'plane-0',
      segments: [
        [
          [170, 1],
          [180, 2],
        ],
        [
          [-180, 2],
          [-170, 3],
        ],
      ],
      color: '#F2F2F2',
      width: 2,
      dashPattern: [8, 6],
      cap: 'butt',
    },
  ],
  markers: [{ id: 'pin-0', coordinates: [170, 1], offset: [3, -4], width: 26 }],
  renderMarker: () => null,
  isInteractive: true,
};
const OTHER_CAMERA = { center: [20, 30], zoom: 8 };

const getProps = type => screen.UNSAFE_getByType(type).props;
const getAllProps = type =>
  screen.UNSAFE_getAllByType(type).map(element => element.props);

beforeEach(() => mockMoveCamera.mockClear());

describe('iOS', () => {
  test('starts on the region that the camera shows', () => {
    render(<IosMapCanvas {...PROPS} />);
    expect(getProps(MapView).initialRegion).toEqual({
      latitude: 0,
      longitude: 10,
      latitudeDelta: expect.closeTo(22.36, 1),
      longitudeDelta: 22.5,
    });
  });

  test("replaces Apple's map before the tile settings load", () => {
    render(<IosMapCanvas {...PROPS} tiles={undefined} />);
    expect(getProps(UrlTile).shouldReplaceMapContent).toBe(true);
  });

  test('puts a tile of the water colour under the others', async () => {
    render(<IosMapCanvas {...PROPS} />);
    const [, base64] = getAllProps(UrlTile)[0].urlTemplate.split(',');
    const pixel = await sharp(Buffer.from(base64, 'base64')).raw().toBuffer();
    expect(pixel.toString('hex', 0, 3)).toBe('22282a');
  });

  test("caches the server's tiles by scheme", () => {
    render(<IosMapCanvas {...PROPS} />);
    expect(getAllProps(UrlTile)[1]).toMatchObject({
      urlTemplate: PROPS.tiles.urlTemplate,
      tileCachePath: '/caches/map-tiles/dark',
      shouldReplaceMapContent: true,
    });
  });

  test('draws each segment of a line', () => {
    render(<IosMapCanvas {...PROPS} />);
    expect(getAllProps(Polyline).map(props => props.coordinates[0])).toEqual([
      { longitude: 170, latitude: 1 },
      { longitude: -180, latitude: 2 },
    ]);
  });

  test('offsets a marker from its coordinates', () => {
    render(<IosMapCanvas {...PROPS} />);
    expect(getProps(Marker)).toMatchObject({
      coordinate: { longitude: 170, latitude: 1 },
      centerOffset: { x: 3, y: -4 },
    });
  });

  test('moves to a new camera', () => {
    const { rerender } = render(<IosMapCanvas {...PROPS} />);
    rerender(<IosMapCanvas {...PROPS} camera={OTHER_CAMERA} />);
    expect(mockMoveCamera.mock.calls).toMatchObject([
      [{ longitude: 20, latitude: 30 }, 400],
    ]);
  });

  test('reports the zoom of the visible region', () => {
    const onZoomChange = jest.fn();
    render(<IosMapCanvas {...PROPS} onZoomChange={onZoomChange} />);
    getProps(MapView).onRegionChangeComplete({ longitudeDelta: 45 });
    expect(onZoomChange).toHaveBeenCalledWith(3);
  });
});

describe('Android', () => {
  test("starts at the camera in MapLibre's zoom", () => {
    render(<AndroidMapCanvas {...PROPS} />);
    expect(getProps(Camera).initialViewState).toEqual({
      center: [10, 0],
      zoom: 3,
    });
  });

  test('draws the lines over the tiles in an inline style', () => {
    render(<AndroidMapCanvas {...PROPS} />);
    expect(getProps(Map).mapStyle.layers).toMatchObject([
      { type: 'background' },
      { type: 'raster' },
      { type: 'line', paint: { 'line-dasharray': [4, 3] } },
    ]);
  });

  test('offsets a marker from its coordinates', () => {
    render(<AndroidMapCanvas {...PROPS} />);
    expect(getProps(MapLibreMarker)).toMatchObject({
      lngLat: [170, 1],
      offset: [3, -4],
    });
  });

  test('moves to a new camera only once the style has loaded', () => {
    const { rerender } = render(<AndroidMapCanvas {...PROPS} />);
    rerender(<AndroidMapCanvas {...PROPS} camera={OTHER_CAMERA} />);
    expect(mockMoveCamera).not.toHaveBeenCalled();

    act(() => getProps(Map).onDidFinishLoadingStyle());
    expect(mockMoveCamera.mock.calls).toMatchObject([
      [{ center: [20, 30], zoom: 7 }],
    ]);
  });

  test('reports the zoom in tiles of 256 points', () => {
    const onZoomChange = jest.fn();
    render(<AndroidMapCanvas {...PROPS} onZoomChange={onZoomChange} />);
    getProps(Map).onRegionDidChange({ nativeEvent: { zoom: 5 } });
    expect(onZoomChange).toHaveBeenCalledWith(6);
  });
});
