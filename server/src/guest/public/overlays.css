.has-overlay {
  overflow: hidden;
}
/* Fixed, so that the page does not scroll when one receives the focus. */
.focus-guard {
  position: fixed;
  top: 0;
}

.pswp,
.slideshow {
  --overlay-control-background: rgba(0, 0, 0, 0.7);
  color: var(--color-viewer-text);
}
.pswp :focus-visible,
.slideshow :focus-visible {
  outline-color: var(--color-primary);
  outline-offset: -3px;
}

.pswp .pswp__top-bar {
  align-items: center;
  padding: 0 var(--spacing-small);
}
.pswp .pswp__button {
  width: var(--touch-target-size);
  height: var(--touch-target-size);
  background: var(--overlay-control-background);
  color: inherit;
  font-size: var(--icon-button-font-size);
  opacity: 1;
}
.pswp .pswp__button:disabled {
  visibility: hidden;
}
.pswp__button .icon {
  display: block;
  margin: auto;
}
.pswp .pswp__button--close {
  margin: 0;
}
.pswp--zoomed-in [data-icon='zoom-in'],
.pswp:not(.pswp--zoomed-in) [data-icon='zoom-out'] {
  display: none;
}
.pswp .pswp__button--arrow {
  margin: -22px var(--spacing-small) 0;
  border: var(--border-width-regular) solid;
}
/* PhotoSwipe hides the arrows on touch screens, but not every guest swipes. */
.pswp--touch .pswp__button--arrow:not(:disabled) {
  visibility: visible;
}

.pswp .viewer-position,
.pswp .viewer-caption {
  position: absolute;
  left: 50%;
  padding: var(--spacing-tiny) var(--spacing-small);
  background: var(--overlay-control-background);
  font-size: 0.8125rem;
  transform: translateX(-50%);
}
.pswp .viewer-position {
  white-space: nowrap;
}
.pswp .viewer-caption {
  bottom: var(--spacing-large);
  width: max-content;
  /* Leaves room for an arrow on each side. */
  max-width: calc(
    100% - 2 * (var(--touch-target-size) + var(--spacing-medium))
  );
  text-align: center;
}

.viewer-video {
  position: absolute;
  top: 0;
  left: 0;
}
.viewer-video video {
  width: 100%;
  height: 100%;
}

.viewer-failure,
.slideshow-failure {
  padding: var(--spacing-medium) var(--spacing-large);
  border: var(--border-width-regular) solid;
  background: var(--color-viewer-background);
  color: var(--color-viewer-text);
  font-weight: 700;
  line-height: 1.4;
  text-align: center;
}
.viewer-failure {
  position: absolute;
  top: 50%;
  left: 50%;
  display: grid;
  gap: var(--spacing-medium);
  width: 15rem;
  max-width: 90vw;
  padding-block: var(--spacing-large);
  transform: translate(-50%, -50%);
}
.viewer-failure .button {
  border-color: currentColor;
  background: none;
  color: inherit;
}

.slideshow,
.slideshow-stage,
.slideshow-stage img {
  position: fixed;
  top: 0;
  left: 0;
  width: 100%;
  height: 100%;
  background: var(--color-viewer-background);
}
.slideshow {
  z-index: 10;
}
.slideshow-stage img {
  object-fit: contain;
  animation: fade-in 800ms ease-in-out;
}
@keyframes fade-in {
  from {
    opacity: 0;
  }
}

/* The spinner, until the first image has loaded. */
.slideshow-stage:empty::after {
  position: absolute;
  inset: 0;
  width: 36px;
  height: 36px;
  margin: auto;
  border: var(--border-width-heavy) solid;
  border-top-color: transparent;
  border-radius: 50%;
  content: '';
  animation: spin 1s linear infinite;
}
@keyframes spin {
  to {
    transform: rotate(1turn);
  }
}

.slideshow .icon-button {
  position: absolute;
  top: var(--spacing-small);
  background: var(--overlay-control-background);
}
.slideshow-close {
  left: var(--spacing-small);
}
.slideshow-toggle {
  right: var(--spacing-small);
}
.slideshow-toggle[aria-pressed='true'] .icon:first-child,
.slideshow-toggle[aria-pressed='false'] .icon:last-child {
  display: none;
}

.slideshow-status,
.slideshow-failure {
  position: absolute;
  left: 50%;
  width: max-content;
  max-width: 90%;
  transform: translateX(-50%);
  pointer-events: none;
}
.slideshow-status {
  top: var(--spacing-large);
  border-color: var(--color-primary);
  background: var(--color-primary);
  color: var(--color-on-primary);
}
.slideshow-failure {
  bottom: var(--spacing-huge);
}

/* Beside the caption, where they cover no part of a landscape photo. */
@media (max-width: 30rem) {
  .pswp .pswp__button--arrow {
    top: auto;
    bottom: 7px;
  }
  .pswp .viewer-caption {
    padding-inline: var(--spacing-tiny);
    font-size: 0.75rem;
    letter-spacing: 0.5px;
  }
}

@media (prefers-reduced-motion: reduce) {
  .slideshow-stage img,
  .slideshow-stage:empty::after {
    animation: none;
  }
}
