const MOVE_STEP_COUNT = 10;
// Longer than each delay that activates a long press or a drag.
const HOLD_DURATION_MS = 600;
// Gesture Handler computes a velocity from event timestamps, and with uneven
// intervals it can have the wrong sign.
const MOVE_INTERVAL_MS = 16;
// A finger that lifts within 80 ms of its last move starts a fling, during
// which Chromium discards the click of the next tap.
const LIFT_DELAY_MS = 100;

function interpolatePoint(from, to, fraction) {
  return {
    x: from.x + (to.x - from.x) * fraction,
    y: from.y + (to.y - from.y) * fraction,
  };
}

export async function getCenter(locator) {
  // A trial tap waits until the element is stable and receives events.
  await locator.tap({ trial: true });
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Touch input through a DevTools protocol session. Points are CSS pixels. */
export function createGestures(cdpSession) {
  function dispatchTouch(type, points, timeMs) {
    return cdpSession.send('Input.dispatchTouchEvent', {
      type,
      timestamp: timeMs && timeMs / 1000,
      touchPoints: points.map((point, id) => ({ ...point, id })),
    });
  }

  // The page's own timer fires after the app's, however busy the page is.
  function holdFingers() {
    return cdpSession.send('Runtime.evaluate', {
      expression: `new Promise(resolve => setTimeout(
        () => requestAnimationFrame(resolve), ${HOLD_DURATION_MS}))`,
      awaitPromise: true,
    });
  }

  /** Moves one finger along each `{ from, to }` in `strokes`. */
  async function moveFingers(strokes, { isHeldFirst = false } = {}) {
    const getPoints = fraction =>
      strokes.map(({ from, to }) => interpolatePoint(from, to, fraction));
    await dispatchTouch('touchStart', getPoints(0));
    if (isHeldFirst) {
      await holdFingers();
    }
    let timeMs = Date.now();
    for (let step = 1; step <= MOVE_STEP_COUNT; step += 1) {
      timeMs += MOVE_INTERVAL_MS;
      await dispatchTouch(
        'touchMove',
        getPoints(step / MOVE_STEP_COUNT),
        timeMs,
      );
    }
    await dispatchTouch('touchEnd', [], timeMs + LIFT_DELAY_MS);
  }

  return {
    swipe: stroke => moveFingers([stroke]),

    drag: stroke => moveFingers([stroke], { isHeldFirst: true }),

    pinch: ({ center: { x, y }, startDistance, endDistance }) =>
      moveFingers(
        [-0.5, 0.5].map(side => ({
          from: { x: x + side * startDistance, y },
          to: { x: x + side * endDistance, y },
        })),
      ),

    async longPress(locator) {
      await dispatchTouch('touchStart', [await getCenter(locator)]);
      await holdFingers();
      await dispatchTouch('touchEnd', []);
    },

    // Sent together, so that load cannot separate the taps by the double-tap delay.
    doubleTap: point =>
      Promise.all([
        dispatchTouch('touchStart', [point]),
        dispatchTouch('touchEnd', []),
        dispatchTouch('touchStart', [point]),
        dispatchTouch('touchEnd', []),
      ]),
  };
}
