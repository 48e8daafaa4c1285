/** Drives `window.device` of dev/preview in `page`. */
export function createDeviceControls(page, serverUrl) {
  function callDevice(methodName, argument) {
    return page.evaluate(
      ([name, value]) => window.device[name](value),
      [methodName, argument],
    );
  }

  return {
    getDeviceState: () => callDevice('getState'),
    runBackgroundFetch: () => callDevice('runBackgroundFetch'),
    updateDeviceSettings: changes => callDevice('updateSettings', changes),

    /** Cuts off only `serverUrl`, so the app can still restart. */
    async setAirplaneMode(isAirplaneMode) {
      const urlPattern = `${serverUrl}/**`;
      if (isAirplaneMode) {
        await page.route(urlPattern, route =>
          route.abort('internetdisconnected'),
        );
      } else {
        await page.unroute(urlPattern);
      }
      await callDevice('setAirplaneMode', isAirplaneMode);
    },

    /** Taps `locator`, and chooses `files` in the picker that it opens. */
    async pickFiles(locator, files) {
      const [fileChooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        locator.tap(),
      ]);
      await fileChooser.setFiles(files);
    },

    addLibraryAssets: assets =>
      page.evaluate(
        encodedAssets =>
          window.device.addLibraryAssets(
            encodedAssets.map(({ base64, name, mimeType, ...details }) => {
              const bytes = Uint8Array.from(atob(base64), character =>
                character.charCodeAt(0),
              );
              return {
                ...details,
                file: new File([bytes], name, { type: mimeType }),
              };
            }),
          ),
        assets.map(({ buffer, ...asset }) => ({
          ...asset,
          base64: buffer.toString('base64'),
        })),
      ),
  };
}
