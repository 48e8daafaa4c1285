import { trapFocus } from './focusTrap.js';

function setBackgroundInert(dialog, isInert) {
  document.documentElement.classList.toggle('has-overlay', isInert);
  for (const element of document.querySelectorAll('[data-background]')) {
    element.inert = isInert && !element.contains(dialog);
  }
}

/**
 * Keeps the focus in the full-screen element `dialog`, and adds a history entry
 * so that Back closes it and not the album. `onClose`, which must move the
 * focus, runs once: on Back, on Escape, or when the returned function is called.
 */
export function openOverlay(dialog, onClose) {
  const releaseFocus = trapFocus(dialog);
  let isOpen = true;

  function finishClosing() {
    isOpen = false;
    window.removeEventListener('popstate', finishClosing);
    document.removeEventListener('keydown', handleKeyDown);
    releaseFocus();
    setBackgroundInert(dialog, false);
    onClose();
  }

  function closeOverlay() {
    if (isOpen) {
      finishClosing();
      history.back();
    }
  }

  function handleKeyDown(event) {
    if (event.key === 'Escape') {
      closeOverlay();
    }
  }

  history.pushState(null, '');
  window.addEventListener('popstate', finishClosing);
  document.addEventListener('keydown', handleKeyDown);
  setBackgroundInert(dialog, true);
  return closeOverlay;
}
