:root {
  --page-margin: var(--spacing-large);
  --cell-gap: 2px;
}

body {
  display: flex;
  flex-direction: column;
  min-height: 100vh;
}
main {
  flex: 1 0 auto;
}

.site-bar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: var(--spacing-small) var(--spacing-large);
  padding: var(--spacing-medium) var(--page-margin);
  border-bottom: var(--border-heavy);
}
.site-bar .display {
  flex: 1 1 7rem;
}
.site-bar .long {
  flex-basis: 14rem;
}

.intro {
  display: grid;
  gap: var(--spacing-large);
  align-content: center;
  padding: var(--spacing-large) var(--page-margin) var(--spacing-small);
}
.intro h1 {
  margin-bottom: var(--spacing-small);
}

.stops {
  display: none;
  flex-wrap: wrap;
  gap: var(--spacing-small) var(--spacing-large);
  align-self: start;
}
.stops li {
  display: flex;
  align-items: center;
  gap: var(--spacing-small);
}

.pin {
  display: flex;
  flex: none;
  align-items: center;
  justify-content: center;
  border: var(--border-regular);
  background: var(--color-background);
  color: var(--color-text);
  font: 900 15px/1 var(--font-display);
  font-variant-numeric: lining-nums;
  letter-spacing: 0;
  white-space: nowrap;
}
.stops .pin {
  min-width: 1.625rem;
  height: 1.625rem;
  font-size: 0.9375rem;
}
.pin.start {
  background: var(--color-primary);
  color: var(--color-on-primary);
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

.site-footer {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  gap: var(--spacing-small) var(--spacing-large);
  margin-top: 3rem;
  padding: var(--spacing-large) var(--page-margin) var(--spacing-huge);
  border-top: var(--border-divider);
  font-size: 0.875rem;
}

@media (hover: hover) {
  .cell:hover img {
    transform: scale(1.03);
  }
}

/* A phone with enlarged text, which the labels on the map do not follow. */
@media (max-width: 18rem) {
  .stops {
    display: flex;
  }
}

@media (min-width: 22.5rem) {
  .cells {
    grid-template-columns: repeat(4, 1fr);
  }
}

@media (min-width: 40rem) {
  :root {
    --page-margin: var(--spacing-huge);
  }
  .intro {
    grid-template-columns: 1fr auto;
    align-items: center;
    padding-top: var(--spacing-huge);
  }
  .intro .button {
    padding-inline: var(--spacing-huge);
  }
  .cells {
    grid-template-columns: repeat(auto-fill, minmax(8.5rem, 1fr));
  }
}

@media (min-width: 64rem) {
  :root {
    --page-margin: 2.5rem;
    --cell-gap: 4px;
  }
  .hero.has-map {
    display: grid;
    grid-template-columns: 3fr minmax(0, 2fr);
    border-bottom: var(--border-heavy);
  }
  .has-map .intro {
    grid-template-columns: 1fr;
    justify-items: start;
    gap: var(--spacing-huge);
    padding: var(--page-margin);
  }
  .has-map .stops {
    display: flex;
  }
  .cells {
    grid-template-columns: repeat(auto-fill, minmax(11.5rem, 1fr));
    padding-inline: var(--page-margin);
  }
}
