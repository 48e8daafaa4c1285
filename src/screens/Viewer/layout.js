import { fitContainer } from 'react-native-zoom-toolkit';

export const HANDLE_SIZE = 52;

const SHEET_HEIGHT_FRACTION = 0.52;
const MAX_SHEET_HEIGHT = 570;
const PANEL_WIDTH_FRACTION = 0.45;
const MAX_PANEL_WIDTH = 360;
const SHEET_GAP = 8;
// The seek bar of both native players lies within this distance of their bottom.
const SEEK_AREA_HEIGHT = 88;

function createRect(left, top, right, bottom) {
  return { left, top, width: right - left, height: bottom - top };
}

/**
 * Divides the window. `sheetTravel` is the distance between the closed and the
 * open info sheet. A photo fills `windowRect`, a video fills `unobstructedRect`, which
 * no control covers, and both move to `besideSheetRect` while the sheet is open.
 */
export function computeLayout({ width, height, insets, toolbarHeight }) {
  const windowRect = createRect(0, 0, width, height);
  const right = width - insets.right;
  const bottom = height - insets.bottom;

  if (width > height) {
    const panelWidth = Math.min(width * PANEL_WIDTH_FRACTION, MAX_PANEL_WIDTH);
    return {
      isSidePanel: true,
      toolbarHeight,
      sheetSize: panelWidth + insets.right,
      sheetTravel: panelWidth,
      windowRect,
      unobstructedRect: createRect(
        insets.left + HANDLE_SIZE,
        toolbarHeight,
        right - HANDLE_SIZE,
        bottom,
      ),
      besideSheetRect: createRect(
        insets.left,
        toolbarHeight,
        right - panelWidth - HANDLE_SIZE,
        bottom,
      ),
    };
  }

  const sheetSize = Math.min(height * SHEET_HEIGHT_FRACTION, MAX_SHEET_HEIGHT);
  return {
    isSidePanel: false,
    toolbarHeight,
    sheetSize,
    sheetTravel: sheetSize - HANDLE_SIZE - insets.bottom,
    windowRect,
    unobstructedRect: createRect(0, toolbarHeight, width, bottom - HANDLE_SIZE),
    besideSheetRect: createRect(
      0,
      toolbarHeight,
      width,
      height - sheetSize - SHEET_GAP,
    ),
  };
}

/** Returns the largest size with the aspect ratio of `photo` inside `rect`. */
export function fitPhoto(photo, rect) {
  return fitContainer(photo.width / photo.height, rect);
}

/** Returns the transform that takes `photo` from `fromRect` to `toRect`. */
export function computeTransform(photo, fromRect, toRect) {
  return {
    x: toRect.left - fromRect.left + (toRect.width - fromRect.width) / 2,
    y: toRect.top - fromRect.top + (toRect.height - fromRect.height) / 2,
    scale: fitPhoto(photo, toRect).width / fitPhoto(photo, fromRect).width,
  };
}

/** Returns the vertical range of the seek bar of `video`, centred in `rect`. */
export function computeSeekArea(video, rect) {
  const bottom = rect.top + (rect.height + fitPhoto(video, rect).height) / 2;
  return { top: bottom - SEEK_AREA_HEIGHT, bottom };
}
