import { cells, hasNextPage, loadNextPage } from './grid.js';
import { reloadIfLinkEnded } from './link.js';
import { openOverlay } from './overlay.js';

const SLIDE_DURATION_MS = 5000;
// After this many consecutive failures, the cause is the connection, not a file.
const MAX_SKIPPED_PHOTOS = 3;

/** Resolves to the decoded image of `cell`, or null if it fails to load. */
function loadImage(cell) {
  const image = new Image();
  image.alt = cell.querySelector('img').alt;
  image.src = cell.href;
  return image.decode().then(
    () => image,
    () => null,
  );
}

/** Resolves to the index of the next image, which wraps around, or null. */
async function findNextImageIndex(previousIndex) {
  let index = previousIndex;
  do {
    index += 1;
    if (index === cells.length && hasNextPage() && !(await loadNextPage())) {
      return null;
    }
    index %= cells.length;
  } while (cells[index].dataset.kind !== 'image');
  return index;
}

/** Resolves to the next `{ index, image }`. `image` is null if none loads. */
async function loadNextSlide(previousIndex) {
  let index = previousIndex;
  for (let count = 0; count < MAX_SKIPPED_PHOTOS; count += 1) {
    const nextIndex = await findNextImageIndex(index);
    if (nextIndex === null) {
      break;
    }
    index = nextIndex;
    const image = await loadImage(cells[index]);
    if (image) {
      return { index, image };
    }
  }
  reloadIfLinkEnded();
  return { index, image: null };
}

/** overlays.css fades the last image in over the one before it. */
function showImage(stage, image) {
  if (stage.children.length > 1) {
    stage.firstElementChild.remove();
  }
  stage.append(image);
}

function createSlideshowElement() {
  const { content } = document.querySelector('[data-slideshow]');
  return document.body.appendChild(content.firstElementChild.cloneNode(true));
}

/** `startButton` receives the focus when the slideshow closes. */
export function startSlideshow(startButton) {
  const element = createSlideshowElement();
  const stage = element.querySelector('[data-stage]');
  const toggleButton = element.querySelector('[data-toggle]');
  // The API exists only in recent browsers, and only over HTTPS.
  const wakeLock = Promise.resolve()
    .then(() => navigator.wakeLock.request('screen'))
    .catch(() => null);
  let nextSlide = loadNextSlide(-1);
  let timer = null;

  function scheduleNextSlide(delayMs) {
    const ownTimer = setTimeout(async () => {
      const { index, image } = await nextSlide;
      // A pause or a close while the image was loading replaced the timer.
      if (timer !== ownTimer) {
        return;
      }
      if (image) {
        showImage(stage, image);
      }
      element.querySelector('[data-failure]').hidden = image !== null;
      nextSlide = loadNextSlide(index);
      scheduleNextSlide(SLIDE_DURATION_MS);
    }, delayMs);
    timer = ownTimer;
  }

  function stopTimer() {
    clearTimeout(timer);
    timer = null;
  }

  function togglePause() {
    const isPaused = timer !== null;
    toggleButton.setAttribute('aria-pressed', String(isPaused));
    element.querySelector('[data-paused]').hidden = !isPaused;
    if (isPaused) {
      stopTimer();
    } else {
      scheduleNextSlide(stage.children.length > 0 ? SLIDE_DURATION_MS : 0);
    }
  }

  const closeOverlay = openOverlay(element, () => {
    stopTimer();
    element.remove();
    startButton.focus({ preventScroll: true });
    wakeLock.then(lock => lock && lock.release());
  });
  element.querySelector('[data-close]').addEventListener('click', closeOverlay);
  stage.addEventListener('click', togglePause);
  toggleButton.addEventListener('click', togglePause);
  toggleButton.focus();
  scheduleNextSlide(0);
}
