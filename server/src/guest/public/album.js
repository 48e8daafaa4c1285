import { grid, startGrid } from './grid.js';
import { startSlideshow } from './slideshow.js';
import { openViewer } from './viewer.js';

const slideshowButton = document.querySelector('[data-slideshow-start]');
if (slideshowButton) {
  slideshowButton.addEventListener('click', () =>
    startSlideshow(slideshowButton),
  );
}

grid.addEventListener('click', event => {
  const cell = event.target.closest('.cell');
  if (cell && !event.ctrlKey && !event.metaKey && !event.shiftKey) {
    event.preventDefault();
    openViewer(cell);
  }
});

startGrid();
