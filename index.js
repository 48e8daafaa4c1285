import '@/polyfills';

import { createElement } from 'react';
import { AppRegistry } from 'react-native';

import { App } from '@/App';
import { platform } from '@/platform';
import { registerHeadlessTask } from '@/platform/backgroundFetch';
import { registerNotificationHandlers } from '@/platform/notifications';
import { runBackgroundPoll } from '@/services';

import appConfig from './app.json';

function Root() {
  return createElement(App, { platform });
}

AppRegistry.registerComponent(appConfig.name, () => Root);
registerNotificationHandlers();
registerHeadlessTask(() => runBackgroundPoll(platform));
