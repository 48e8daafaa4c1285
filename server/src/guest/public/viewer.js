import PhotoSwipe from '../vendor/photoswipe.js';
import { isFocusable } from './focusTrap.js';
import { cells, grid, loadNextPage } from './grid.js';
import { reloadIfLinkEnded } from './link.js';
import { openOverlay } from './overlay.js';
import { createFailurePanel } from './viewerFailure.js';
import { addVideoSupport } from './viewerVideo.js';

const ANIMATION_DURATION_MS = 180;
const DOUBLE_TAP_ZOOM = 2.5;
const MAX_ZOOM = 5;
// The next page loads when this many photos of the current one remain.
const PRELOAD_PHOTO_COUNT = 10;
// The height of the top bar and of the caption, which cover a video's controls.
const VIDEO_PADDING_REM = 3.75;

const template = document.querySelector('[data-viewer]');
const texts = template.dataset;

function getIcon(name) {
  return template.content.querySelector(`[data-icon="${name}"]`).outerHTML;
}

function getSlideData(cell) {
  const thumbnail = cell.querySelector('img');
  return {
    type: cell.dataset.kind,
    src: cell.href,
    msrc: thumbnail.src,
    alt: thumbnail.alt,
    width: Number(cell.dataset.width),
    height: Number(cell.dataset.height),
    element: cell,
    thumbCropped: true,
  };
}

function getSlidePadding({ type }) {
  const { fontSize } = getComputedStyle(document.documentElement);
  const padding =
    type === 'video' ? VIDEO_PADDING_REM * parseFloat(fontSize) : 0;
  return { top: padding, bottom: padding, left: 0, right: 0 };
}

function createViewer(index) {
  const viewer = new PhotoSwipe({
    index,
    loop: false,
    counter: false,
    escKey: false,
    returnFocus: false,
    trapFocus: false,
    bgOpacity: 1,
    clickToCloseNonZoomable: false,
    imageClickAction: 'zoom',
    showAnimationDuration: ANIMATION_DURATION_MS,
    hideAnimationDuration: ANIMATION_DURATION_MS,
    secondaryZoomLevel: levels => levels.fit * DOUBLE_TAP_ZOOM,
    maxZoomLevel: levels => levels.fit * MAX_ZOOM,
    paddingFn: (viewportSize, slideData) => getSlidePadding(slideData),
    closeTitle: texts.close,
    zoomTitle: texts.zoom,
    arrowPrevTitle: texts.previous,
    arrowNextTitle: texts.next,
    closeSVG: getIcon('x'),
    zoomSVG: getIcon('zoom-in') + getIcon('zoom-out'),
    arrowPrevSVG: getIcon('chevron-left'),
    arrowNextSVG: getIcon('chevron-right'),
  });
  viewer.addFilter('numItems', () => cells.length);
  viewer.addFilter('itemData', (itemData, cellIndex) =>
    cells[cellIndex] ? getSlideData(cells[cellIndex]) : itemData,
  );
  // By default, only the first slide shows its thumbnail while it loads.
  viewer.addFilter('placeholderSrc', (source, content) => content.data.msrc);
  viewer.addFilter('contentErrorElement', (element, content) =>
    createFailurePanel(viewer, content),
  );
  return viewer;
}

/** Adds an element that shows `getText(index)` for the current slide. */
function addText(viewer, { name, appendTo, getText }) {
  viewer.on('uiRegister', () =>
    viewer.ui.registerElement({
      name,
      appendTo,
      className: `viewer-${name} label`,
      onInit(element) {
        element.setAttribute('aria-live', 'polite');
        viewer.on('change', () => {
          element.textContent = getText(viewer.currIndex);
        });
      },
    }),
  );
}

async function preloadSlides(viewer) {
  const previousCount = cells.length;
  const isNearEnd = previousCount - viewer.currIndex <= PRELOAD_PHOTO_COUNT;
  const hasNewSlides = isNearEnd && (await loadNextPage());
  if (hasNewSlides && !viewer.isDestroying) {
    // Fills the slide on the right if it was empty, and enables Next.
    viewer.refreshSlideContent(previousCount);
  }
}

/** Disables what does not apply to the current slide, and moves the focus off it. */
function updateControls({ element, currSlide }) {
  element.querySelector('.pswp__button--zoom').disabled =
    !currSlide.isZoomable();
  for (const holder of element.querySelectorAll('.pswp__item')) {
    holder.inert = holder !== currSlide.holderElement;
  }
  if (!isFocusable(document.activeElement)) {
    element.focus();
  }
}

function makeModal(viewer) {
  viewer.element.setAttribute('aria-label', texts.title);
  viewer.element.setAttribute('aria-modal', 'true');
  const closeOverlay = openOverlay(viewer.element, () => {
    // PhotoSwipe ignores close() during its opening animation.
    viewer.on('openingAnimationEnd', () => viewer.close());
    viewer.close();
  });
  viewer.on('close', closeOverlay);
}

export function openViewer(cell) {
  const viewer = createViewer(Array.from(cells).indexOf(cell));
  addVideoSupport(viewer);
  addText(viewer, {
    name: 'position',
    appendTo: 'bar',
    getText: index =>
      `${index + 1} / ${Math.max(grid.dataset.photoCount, cells.length)}`,
  });
  addText(viewer, {
    name: 'caption',
    appendTo: 'root',
    getText: index => cells[index].dataset.caption,
  });
  // The overlay removes the page's scrollbar before PhotoSwipe measures the viewport.
  viewer.on('firstUpdate', () => makeModal(viewer));
  viewer.on('change', () => preloadSlides(viewer));
  viewer.on('loadError', reloadIfLinkEnded);
  // Focus also scrolls the grid to the photo that was shown last.
  viewer.on('destroy', () => cells[viewer.currIndex].focus());

  viewer.init();
  // Close is on the left, as in the app, so it is first in the focus order too.
  viewer.topBar.prepend(viewer.topBar.querySelector('.pswp__button--close'));

  // Added after init(), this runs after the listeners that disable the arrows.
  for (const eventName of ['change', 'loadComplete']) {
    viewer.on(eventName, () => updateControls(viewer));
  }
  viewer.element.focus();
  updateControls(viewer);
}
