import '../vendor/leaflet.js';
import { linkUrl } from './link.js';

const { L } = window;

// Leaflet repeats tiles past the antimeridian, but not lines.
const WORLD_COPY_OFFSETS = [-360, 0, 360];

const modeIcons = document.querySelector('[data-mode-icons]').content;

export function createTileLayer(scheme, maxZoom) {
  return L.tileLayer(`${linkUrl}/tiles/${scheme}/{z}/{x}/{y}.png`, { maxZoom });
}

export function createLineLayer({ segments, color, width, dashPattern, cap }) {
  const latLngs = WORLD_COPY_OFFSETS.flatMap(offset =>
    segments.map(segment => segment.map(([lon, lat]) => [lat, lon + offset])),
  );
  return L.polyline(latLngs, {
    color,
    weight: width,
    dashArray: dashPattern,
    lineCap: cap,
    interactive: false,
  });
}

function createMarkerContent({ kind, mode, text, isStart }) {
  if (kind === 'mode') {
    return modeIcons.querySelector(`[data-mode="${mode}"]`).cloneNode(true);
  }
  const element = document.createElement('span');
  element.className = kind === 'pin' ? 'pin' : 'stop-name label';
  element.classList.toggle('start', Boolean(isStart));
  element.classList.toggle('long', text.length > 1);
  element.textContent = text;
  return element;
}

/** Places a marker of the server's layout on the world copy at `centerLon`. */
export function createMarkerLayer(marker, centerLon) {
  const { alignment = 'center', coordinates, offset, width, height } = marker;
  const [lon, lat] = coordinates;
  const turnCount = Math.round((centerLon - lon) / 360);

  return L.marker([lat, lon + 360 * turnCount], {
    interactive: false,
    keyboard: false,
    icon: L.divIcon({
      html: createMarkerContent(marker),
      className: `map-marker align-${alignment}`,
      iconSize: [width, height],
      iconAnchor: [width / 2 - offset[0], height / 2 - offset[1]],
    }),
  });
}
