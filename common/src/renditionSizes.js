export const THUMBNAIL_BOUNDS = { shortSide: 400, longSide: 1600 };
export const DISPLAY_BOUNDS = { shortSide: 1440, longSide: 8192 };
export const VIDEO_BOUNDS = { shortSide: 1080, longSide: 1920 };

/** Scales a size down, never up, until both sides are within `bounds`. */
export function fitSize({ width, height }, bounds) {
  const scale = Math.min(
    1,
    bounds.shortSide / Math.min(width, height),
    bounds.longSide / Math.max(width, height),
  );
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
