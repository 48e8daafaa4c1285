function setBackgroundInert(isInert) {
  document.documentElement.classList.toggle('has-overlay', isInert);
  for (const element of document.querySelectorAll('[data-background]')) {
    element.inert = isInert;
  }
}

/**
 * Makes the page behind a full-screen view inert, and adds a history entry so
 * that Back closes the view and not the album. `onClose` runs once: on Back, on
 * Escape, or when the returned function is called.
 */
export function openOverlay(onClose) {
  const opener = document.activeElement;
  let isOpen = true;

  function finishClosing() {
    isOpen = false;
    window.removeEventListener('popstate', finishClosing);
    document.removeEventListener('keydown', handleKeyDown);
    setBackgroundInert(false);
    onClose();
    opener.focus({ preventScroll: true });
  }

  function close() {
    if (isOpen) {
      finishClosing();
      history.back();
    }
  }

  function handleKeyDown(event) {
    if (event.key === 'Escape') {
      close();
    }
  }

  history.pushState(null, '');
  window.addEventListener('popstate', finishClosing);
  document.addEventListener('keydown', handleKeyDown);
  setBackgroundInert(true);
  return close;
}
