import { thumbHashToAverageRGBA } from '../vendor/thumbhash.js';
import { fetchResource } from './link.js';

const PRELOAD_DISTANCE = '1500px';

export const grid = document.querySelector('[data-grid]');

/** The cell of each loaded photo, in order. It grows as pages load. */
export const cells = grid.getElementsByClassName('cell');

const pager = document.querySelector('[data-pager]');
let pendingLoad = null;

function paintPlaceholders(root) {
  for (const cell of root.querySelectorAll('.cell')) {
    const bytes = Uint8Array.from(atob(cell.dataset.thumbHash), character =>
      character.charCodeAt(0),
    );
    const { r, g, b } = thumbHashToAverageRGBA(bytes);
    const channels = [r, g, b].map(value => Math.round(value * 255));
    cell.style.backgroundColor = `rgb(${channels.join()})`;
  }
}

function appendDay(section) {
  const lastSection = grid.lastElementChild;
  paintPlaceholders(section);
  if (lastSection.dataset.date === section.dataset.date) {
    lastSection
      .querySelector('.cells')
      .append(...section.querySelectorAll('.cell'));
  } else {
    grid.append(section);
  }
}

async function appendNextPage() {
  const nextLink = pager.querySelector('[rel=next]');
  const response = await fetchResource(nextLink.href);
  const page = new DOMParser().parseFromString(
    await response.text(),
    'text/html',
  );
  if (!page.querySelector('[data-grid]')) {
    // The cookie has been deleted, and the response is the password form.
    location.reload();
    throw new Error('The next page has no grid');
  }
  page.querySelectorAll('[data-date]').forEach(appendDay);

  const followingLink = page.querySelector('[rel=next]');
  if (followingLink) {
    nextLink.href = followingLink.getAttribute('href');
  } else {
    pager.hidden = true;
  }
}

export function hasNextPage() {
  return pager !== null && !pager.hidden;
}

/** Resolves to whether a page was added. Concurrent calls share one request. */
export async function loadNextPage() {
  if (!hasNextPage()) {
    return false;
  }
  pendingLoad = pendingLoad || appendNextPage();
  const isLoaded = await pendingLoad.then(
    () => true,
    () => false,
  );
  pendingLoad = null;
  pager.querySelector('[role=alert]').hidden = isLoaded;
  return isLoaded;
}

async function handlePagerIntersection(entries, observer) {
  if (entries.some(entry => entry.isIntersecting) && (await loadNextPage())) {
    // Observing again reports a pager that is still within PRELOAD_DISTANCE.
    observer.unobserve(pager);
    observer.observe(pager);
  }
}

export function startGrid() {
  paintPlaceholders(grid);
  if (!pager) {
    return;
  }
  pager.querySelector('[rel=next]').addEventListener('click', event => {
    event.preventDefault();
    loadNextPage();
  });
  new IntersectionObserver(handlePagerIntersection, {
    rootMargin: PRELOAD_DISTANCE,
  }).observe(pager);
}
