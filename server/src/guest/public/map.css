.map-slot {
  position: relative;
  height: 37vh;
  min-height: 224px;
  border-bottom: var(--border-heavy);
}

.map,
.map .map-canvas {
  position: absolute;
  top: 0;
  left: 0;
  z-index: 0;
  width: 100%;
  height: 100%;
  background: var(--color-map-water);
  font: inherit;
}
.map:not(.expanded) .map-canvas {
  cursor: pointer;
}
.map.expanded {
  position: fixed;
  z-index: 10;
}
.map .map-canvas:focus-visible {
  outline-offset: -3px;
}

/* At a fractional zoom, tiles that only touch leave a visible seam. */
.map .map-canvas img.leaflet-tile {
  width: 256.6px !important;
  height: 256.6px !important;
  mix-blend-mode: normal;
}

.map-controls {
  position: absolute;
  top: var(--spacing-medium);
  right: var(--spacing-medium);
  display: grid;
  gap: var(--spacing-small);
}
.map-controls .icon-button {
  border: var(--border-regular);
  background: var(--color-background);
}
.map-controls .icon-button:hover {
  background: var(--color-surface);
}
.map-controls [data-map-close] {
  margin-bottom: var(--spacing-large);
}
.map.expanded .when-inline,
.map:not(.expanded) .when-expanded {
  display: none;
}

/* Does not follow the text size: mapLayout.js reserves a fixed area for it. */
.map-summary {
  position: absolute;
  right: var(--spacing-medium);
  bottom: 26px;
  font-size: 12px;
  pointer-events: none;
}

.map-attribution {
  position: absolute;
  right: 0;
  bottom: 0;
  padding: 1px var(--spacing-tiny);
  background: var(--color-background);
  color: var(--color-text-muted);
  font-size: 10px;
}

.map .map-marker {
  display: flex;
  justify-content: center;
}
.map .map-marker.align-start {
  justify-content: flex-start;
}
.map .map-marker.align-end {
  justify-content: flex-end;
}
.map-marker .pin {
  width: 100%;
  height: 100%;
}
.map-marker .pin.long {
  font-size: 12px;
}

.stop-name {
  padding: 0 var(--spacing-small);
  overflow: hidden;
  background: var(--color-text);
  color: var(--color-background);
  font-size: 12px;
  line-height: 22px;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.mode-badge {
  display: flex;
  align-items: center;
  justify-content: center;
  width: 100%;
  border-radius: 50%;
  background: var(--color-text);
  color: var(--color-background);
  font-size: 12px;
}

/* Beside the title: see .hero.has-map in album.css. */
@media (min-width: 64rem), (min-width: 40rem) and (max-height: 30rem) {
  .map-slot {
    height: auto;
    border-right: var(--border-heavy);
    border-bottom: 0;
  }
}

@media (min-width: 64rem) {
  .map-slot {
    min-height: 25rem;
  }
}
