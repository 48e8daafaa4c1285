const FOCUSABLE_SELECTOR = 'button, video[controls], [tabindex="0"]';

export function isFocusable(control) {
  return control.offsetWidth > 0 && !control.closest('[inert], :disabled');
}

function listFocusableElements(dialog) {
  return Array.from(dialog.querySelectorAll(FOCUSABLE_SELECTOR)).filter(
    isFocusable,
  );
}

function createFocusGuard(getTarget) {
  const guard = document.createElement('span');
  guard.className = 'focus-guard';
  guard.tabIndex = 0;
  guard.addEventListener('focus', () => getTarget().focus());
  return guard;
}

/**
 * Makes Tab and Shift+Tab wrap around in `dialog` until the returned function
 * is called. A keydown listener could not do this: it cannot tell which of a
 * video's own controls has the focus.
 */
export function trapFocus(dialog) {
  const startGuard = createFocusGuard(() =>
    listFocusableElements(dialog).pop(),
  );
  const endGuard = createFocusGuard(() => listFocusableElements(dialog)[0]);
  dialog.before(startGuard);
  dialog.after(endGuard);

  return () => {
    startGuard.remove();
    endGuard.remove();
  };
}
