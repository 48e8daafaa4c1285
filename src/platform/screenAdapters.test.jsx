import Clipboard from '@react-native-clipboard/clipboard';
import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import * as nativeKeepAwake from '@sayem314/react-native-keep-awake';
import { render } from '@testing-library/react-native';
import BootSplash from 'react-native-bootsplash';
import Video from 'react-native-video';

import { clipboard } from './clipboard';
import { DatePicker as AndroidDatePicker } from './DatePicker.android';
import { DatePicker as IosDatePicker } from './DatePicker.ios';
import { keepAwake } from './keepAwake';
import { localization } from './localization';
import { splashScreen } from './splashScreen';
import { VideoFrame as IosVideoFrame } from './VideoFrame.ios';
import { VideoPlayer } from './VideoPlayer';

jest.mock('@react-native-clipboard/clipboard', () => ({
  setString: jest.fn(),
}));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('react-native-bootsplash', () => ({ hide: jest.fn() }));
jest.mock('react-native-localize', () => ({
  getLocales: () => [{ languageTag: 'fr-CA' }, { languageTag: 'en-GB' }],
}));
jest.mock('react-native-video', () => jest.fn(() => null));

const DATE = new Date(2023, 7, 8);

const getLastArgument = mock => mock.mock.lastCall[0];

beforeEach(() => jest.clearAllMocks());

describe('date picker', () => {
  test('reports the selected date on iOS', () => {
    const onChange = jest.fn();
    render(<IosDatePicker value={new Date()} onChange={onChange} />);
    getLastArgument(DateTimePicker).onValueChange({}, DATE);
    expect(onChange).toHaveBeenCalledWith(DATE);
  });

  test('reports the date to the latest listener on Android', () => {
    const onChange = jest.fn();
    const { rerender } = render(<AndroidDatePicker value={DATE} />);
    rerender(<AndroidDatePicker value={DATE} onChange={onChange} />);
    getLastArgument(DateTimePickerAndroid.open).onValueChange({}, DATE);
    expect(onChange).toHaveBeenCalledWith(DATE);
  });

  test('opens the Android dialog once across renders', () => {
    const { rerender } = render(<AndroidDatePicker value={DATE} />);
    rerender(<AndroidDatePicker value={new Date()} />);
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test.each(['onDismiss', 'onError'])('dismisses after %s', callbackName => {
    const onDismiss = jest.fn();
    render(<AndroidDatePicker value={DATE} onDismiss={onDismiss} />);
    getLastArgument(DateTimePickerAndroid.open)[callbackName]();
    expect(onDismiss).toHaveBeenCalled();
  });

  test('closes the Android dialog on unmount', () => {
    render(<AndroidDatePicker value={DATE} />).unmount();
    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});

describe('video player', () => {
  const source = { uri: 'https://photos.test/1', headers: { a: 'b' } };

  test('plays unstretched with the system controls', () => {
    render(<VideoPlayer source={source} />);
    expect(getLastArgument(Video)).toMatchObject({
      source,
      controls: true,
      resizeMode: 'contain',
    });
  });

  test('passes the start position in milliseconds', () => {
    render(<VideoPlayer source={source} startPositionSec={1.5} />);
    expect(getLastArgument(Video).source.startPosition).toBe(1500);
  });

  test('reports progress in seconds', () => {
    const onProgress = jest.fn();
    render(<VideoPlayer source={source} onProgress={onProgress} />);
    getLastArgument(Video).onProgress({ currentTime: 2.5 });
    expect(onProgress).toHaveBeenCalledWith(2.5);
  });

  test('reports a playback error', () => {
    const onError = jest.fn();
    render(<VideoPlayer source={source} onError={onError} />);
    getLastArgument(Video).onError({ error: { errorCode: '22004' } });
    expect(onError).toHaveBeenCalled();
  });
});

test('keeps a video frame on iOS paused, silent and off AirPlay', () => {
  render(<IosVideoFrame uri="file:///video.mov" />);
  expect(getLastArgument(Video)).toMatchObject({
    paused: true,
    muted: true,
    allowsExternalPlayback: false,
  });
});

test('lists the language tags in order of preference', () => {
  expect(localization.getLanguageTags()).toEqual(['fr-CA', 'en-GB']);
});

test('copies text to the clipboard', async () => {
  await clipboard.setString('link');
  expect(Clipboard.setString).toHaveBeenCalledWith('link');
});

test.each([
  ['activate', 'activateKeepAwake'],
  ['deactivate', 'deactivateKeepAwake'],
])('keepAwake.%s calls %s', (method, nativeMethod) => {
  keepAwake[method]();
  expect(nativeKeepAwake[nativeMethod]).toHaveBeenCalled();
});

test('hides the splash screen with a fade', async () => {
  await splashScreen.hide();
  expect(BootSplash.hide).toHaveBeenCalledWith({ fade: true });
});
