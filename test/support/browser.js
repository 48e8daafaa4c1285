import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium } from 'playwright-core';
import { SetupError } from '../../server/src/SetupError.js';
import { DEFAULT_TIMEOUT_MS } from './waitUntil.js';

const PROGRAM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

// This switch replaces Playwright's own, so it repeats the entries that keep
// navigation deterministic and the browser off the network.
const DISABLED_FEATURES = [
  'AimEnabled',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
  // Each profile would start a renderer for the address bar: 1 s of CPU time.
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
];

// Chromium logs each HTTP error status, which fault tests cause on purpose.
const NETWORK_ERROR_PATTERN = /^Failed to load resource/;

function findChromium() {
  const { CHROMIUM_PATH, PATH } = process.env;
  const candidatePaths = CHROMIUM_PATH
    ? [CHROMIUM_PATH]
    : PROGRAM_NAMES.flatMap(name =>
        PATH.split(path.delimiter).map(directory => path.join(directory, name)),
      );
  const executablePath = candidatePaths.find(existsSync);
  if (!executablePath) {
    throw new SetupError(
      'Cannot find Chromium. Install it, or set CHROMIUM_PATH to its executable.',
    );
  }
  return executablePath;
}

export function launchBrowser() {
  return chromium.launch({
    executablePath: findChromium(),
    args: [
      '--disable-background-networking',
      `--disable-features=${DISABLED_FEATURES.join(',')}`,
      '--no-proxy-server',
      // Only loopback resolves, so no request can leave the machine.
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
    ],
  });
}

/** Creates an empty profile whose uncaught and logged errors go to `onError`. */
export async function createProfile(
  browser,
  { variant, language, colorScheme, onError },
) {
  const profile = await browser.newContext({
    viewport: variant.viewport,
    deviceScaleFactor: variant.deviceScaleFactor,
    hasTouch: true,
    // Stands in for a private CA that the phone trusts.
    ignoreHTTPSErrors: true,
    isMobile: true,
    locale: language,
    colorScheme,
    permissions: ['clipboard-write'],
  });
  profile.setDefaultTimeout(DEFAULT_TIMEOUT_MS);
  profile.on('weberror', webError => onError(webError.error()));
  profile.on('console', message => {
    const text = message.text();
    if (message.type() === 'error' && !NETWORK_ERROR_PATTERN.test(text)) {
      onError(new Error(`console.error: ${text}`));
    }
  });
  return profile;
}
