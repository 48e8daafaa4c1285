import { format } from 'node:util';
import { runCleanups } from './cleanup';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// React's development build captures a stack for each element that it creates,
// and Jest raises the limit to 100 frames.
Error.stackTraceLimit = 10;

// Development warnings that libraries print about their own code.
const LIBRARY_WARNINGS = [
  /InteractionManager has been deprecated/,
  /Dependencies should only be used on the web/i,
];

const consoleMessages = [];

function recordConsoleMessage(...values) {
  const message = format(...values);
  if (!LIBRARY_WARNINGS.some(pattern => pattern.test(message))) {
    consoleMessages.push(message);
  }
}

console.error = recordConsoleMessage;
console.warn = recordConsoleMessage;

afterEach(async () => {
  await runCleanups();
  const messages = consoleMessages.splice(0);
  if (messages.length > 0) {
    throw new Error(`The test logged warnings:\n${messages.join('\n')}`);
  }
});
