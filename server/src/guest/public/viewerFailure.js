const { content: templateContent } = document.querySelector(
  '[data-viewer-failure]',
);

/** Returns the message and Retry button for a slide that failed to load. */
export function createFailurePanel(viewer, { index, type }) {
  const panel = templateContent
    .querySelector(`[data-kind="${type}"]`)
    .cloneNode(true);
  panel.querySelector('button').addEventListener('click', () => {
    // The refresh removes the button, which has the focus.
    viewer.element.focus();
    viewer.refreshSlideContent(index);
  });
  return panel;
}
