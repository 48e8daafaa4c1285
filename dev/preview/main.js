import { App } from '@/App';
import { AppRegistry } from 'react-native';
import { device } from './device';
import { applyFontScale } from './fontScale';
import { platform } from './platform';

// The Playwright harness and the browser console control the device here.
window.device = device;

applyFontScale(device.getSettings().fontScale);

// A phone has its fonts before the first layout, which lists measure.
await Promise.all([...document.fonts].map(fontFace => fontFace.load()));

AppRegistry.registerComponent('Homeroll', () => App);
AppRegistry.runApplication('Homeroll', {
  initialProps: { platform },
  rootTag: document.getElementById('root'),
});
