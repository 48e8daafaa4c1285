:root {
  --cell-gap: 2px;
}

.days section > h2 {
  padding: var(--spacing-huge) var(--page-margin) var(--spacing-small);
  font:
    700 0.8125rem/1.4 Onest,
    system-ui,
    sans-serif;
}

.cells {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: var(--cell-gap);
}

.cell {
  position: relative;
  /* A square, also in browsers without aspect-ratio. */
  padding-top: 100%;
  overflow: hidden;
  background: var(--color-surface);
}
.cell img {
  position: absolute;
  top: 0;
  left: 0;
  width: 100%;
  height: 100%;
  background: inherit;
  /* Hides the alternative text while the thumbnail loads. */
  color: transparent;
  object-fit: cover;
  transition: transform var(--animation-duration);
}
/* Only a failed image renders this, which covers the browser's error icon. */
.cell img::after {
  position: absolute;
  inset: 0;
  background: inherit;
  content: '';
}
.cell:active img {
  opacity: 0.7;
}
/* Inside the cell, since the grid touches the edges of a phone's viewport. */
.cell:focus-visible::after {
  position: absolute;
  inset: 0;
  border: 4px solid var(--color-primary);
  outline: var(--border-width-heavy) solid var(--color-on-primary);
  outline-offset: -7px;
  content: '';
}
.cell:focus-visible {
  outline: none;
}

.duration {
  position: absolute;
  bottom: var(--spacing-tiny);
  left: var(--spacing-tiny);
  display: flex;
  align-items: center;
  gap: 3px;
  padding: 1px 5px;
  background: var(--color-print-outline);
  color: var(--color-viewer-text);
  font-size: 0.75rem;
  font-weight: 700;
}
.duration .icon {
  width: 1em;
  height: 1em;
}

.empty,
.pager {
  display: grid;
  justify-items: center;
  gap: var(--spacing-medium);
  padding: var(--spacing-huge) var(--page-margin) 0;
  text-align: center;
}
.empty .prints {
  max-width: 224px;
  margin-block: var(--spacing-huge) var(--spacing-medium);
}
.empty p {
  max-width: 24rem;
}

/* Otherwise the viewport follows these down as a new page pushes them. */
.pager,
.site-footer {
  overflow-anchor: none;
}

@media (hover: hover) {
  .cell:hover img {
    transform: scale(1.03);
  }
}

@media (min-width: 22.5rem) {
  .cells {
    grid-template-columns: repeat(4, 1fr);
  }
}

@media (min-width: 40rem) {
  .cells {
    grid-template-columns: repeat(auto-fill, minmax(8.5rem, 1fr));
  }
}

@media (min-width: 64rem) {
  :root {
    --cell-gap: 4px;
  }
  .cells {
    grid-template-columns: repeat(auto-fill, minmax(11.5rem, 1fr));
    padding-inline: var(--page-margin);
  }
}

/* A phone in landscape, where the artwork would push the text out of view. */
@media (max-height: 30rem) {
  .empty {
    padding-top: 0;
  }
  .empty .prints {
    max-width: 160px;
    margin-block: 0;
  }
}
