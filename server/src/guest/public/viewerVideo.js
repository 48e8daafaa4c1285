import { reloadIfLinkEnded } from './link.js';
import { createFailurePanel } from './viewerFailure.js';

// A drag that starts this close to a video's bottom edge is for its controls.
const CONTROLS_HEIGHT = 64;

function createVideoSlide(viewer, content) {
  const { src, msrc, alt } = content.data;
  const slide = document.createElement('div');
  slide.className = 'viewer-video';

  const video = document.createElement('video');
  Object.assign(video, { controls: true, preload: 'none', poster: msrc, src });
  video.setAttribute('playsinline', '');
  video.setAttribute('aria-label', alt);
  video.addEventListener('error', () => {
    video.controls = false;
    slide.append(createFailurePanel(viewer, content));
    reloadIfLinkEnded();
  });

  slide.append(video);
  return slide;
}

function createVideoListener(callback) {
  return ({ content }) => {
    if (content.type === 'video' && content.element) {
      callback(content.element.querySelector('video'));
    }
  };
}

/** Shows the slides of type 'video' in the browser's own player. */
export function addVideoSupport(viewer) {
  viewer.on('contentLoad', event => {
    const { content } = event;
    if (content.type === 'video') {
      event.preventDefault();
      content.element = createVideoSlide(viewer, content);
    }
  });

  viewer.on(
    'contentActivate',
    // A browser that blocks autoplay leaves its Play button on the poster.
    createVideoListener(video => video.play().catch(() => {})),
  );
  for (const eventName of ['contentDeactivate', 'contentDestroy']) {
    viewer.on(
      eventName,
      createVideoListener(video => video.pause()),
    );
  }

  // The arrow keys seek in a focused video; PhotoSwipe would change the slide.
  viewer.on('keydown', event => {
    if (event.originalEvent.target.tagName === 'VIDEO') {
      event.preventDefault();
    }
  });

  viewer.on('pointerDown', event => {
    const { target, clientY } = event.originalEvent;
    const { bottom } = target.getBoundingClientRect();
    if (target.tagName === 'VIDEO' && clientY > bottom - CONTROLS_HEIGHT) {
      event.preventDefault();
    }
  });
}
