import '../vendor/leaflet.js';
import { fetchResource, linkUrl } from './link.js';
import {
  createLineLayer,
  createMarkerLayer,
  createTileLayer,
} from './mapLayers.js';
import { openOverlay } from './overlay.js';

const { L } = window;

// Disabled on the inline map, where they would capture scrolling.
const GESTURE_HANDLERS = [
  'doubleClickZoom',
  'dragging',
  'keyboard',
  'scrollWheelZoom',
  'touchZoom',
];

const element = document.querySelector('[data-map]');
const canvas = element.querySelector('[data-map-canvas]');
const expandButton = element.querySelector('[data-map-expand]');
const closeButton = element.querySelector('[data-map-close]');
const darkSchemeQuery = matchMedia('(prefers-color-scheme: dark)');
const map = L.map(canvas, {
  attributionControl: false,
  boxZoom: false,
  trackResize: false,
  zoomControl: false,
  zoomSnap: 0,
});
const routeLayers = L.layerGroup().addTo(map);
const markerLayers = L.layerGroup().addTo(map);
let latestRequestId = 0;
let markerZoom = null;
let fittedWidth = null;

/** Resolves to null if the request fails or a later one replaces it. */
async function fetchLayout(path) {
  latestRequestId += 1;
  const requestId = latestRequestId;
  const layout = await fetchResource(linkUrl + path)
    .then(response => response.json())
    .catch(() => null);
  return requestId === latestRequestId ? layout : null;
}

function drawMarkers(markers) {
  markerLayers.clearLayers();
  for (const marker of markers) {
    markerLayers.addLayer(createMarkerLayer(marker, map.getCenter().lng));
  }
}

function drawMap({ camera, lines, markers, maxZoom }, scheme) {
  const [lon, lat] = camera.center;
  markerZoom = camera.zoom;
  routeLayers.clearLayers();
  map.invalidateSize({ pan: false });
  map.setView([lat, lon], camera.zoom, { animate: false });
  routeLayers.addLayer(createTileLayer(scheme, maxZoom));
  lines.forEach(line => routeLayers.addLayer(createLineLayer(line)));
  drawMarkers(markers);
}

async function fitMap() {
  const { clientWidth: width, clientHeight: height } = canvas;
  const scheme = darkSchemeQuery.matches ? 'dark' : 'light';
  const isExpanded = element.classList.contains('expanded');
  fittedWidth = width;
  const layout = await fetchLayout(
    `/map?${new URLSearchParams({ width, height, isExpanded, scheme })}`,
  );
  if (layout) {
    drawMap(layout, scheme);
  }
  element.dataset.loading = 'false';
}

async function updateMarkers() {
  if (map.getZoom() !== markerZoom) {
    markerZoom = map.getZoom();
    const layout = await fetchLayout(`/map/markers?zoom=${markerZoom}`);
    if (layout) {
      drawMarkers(layout.markers);
    }
  }
}

function setExpanded(isExpanded) {
  element.classList.toggle('expanded', isExpanded);
  element.setAttribute('role', isExpanded ? 'dialog' : 'region');
  canvas.tabIndex = isExpanded ? 0 : -1;
  for (const name of GESTURE_HANDLERS) {
    map[name][isExpanded ? 'enable' : 'disable']();
  }
  fitMap();
}

function expandMap() {
  if (!element.classList.contains('expanded')) {
    closeButton.onclick = openOverlay(element, () => {
      setExpanded(false);
      expandButton.focus({ preventScroll: true });
    });
    setExpanded(true);
    closeButton.focus();
  }
}

function addClickListener(selector, listener) {
  element.querySelector(selector).addEventListener('click', listener);
}

canvas.addEventListener('click', expandMap);
expandButton.addEventListener('click', expandMap);
addClickListener('[data-map-zoom-in]', () => map.zoomIn());
addClickListener('[data-map-zoom-out]', () => map.zoomOut());
map.on('zoomend', updateMarkers);
// Safari before 14 has no addEventListener on a media query.
darkSchemeQuery.addListener(fitMap);
// A phone changes only the height when its address bar collapses.
window.addEventListener('resize', () =>
  canvas.clientWidth === fittedWidth ? map.invalidateSize() : fitMap(),
);
setExpanded(false);
