:root {
  --page-margin: var(--spacing-large);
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

/* A phone with enlarged text, which the labels on the map do not follow. */
@media (max-width: 18rem) {
  .stops {
    display: flex;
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
}

/* Also a phone in landscape, where the map would push every photo out of view. */
@media (min-width: 64rem), (min-width: 40rem) and (max-height: 30rem) {
  .hero.has-map {
    display: grid;
    grid-template-columns: 3fr minmax(0, 2fr);
    border-bottom: var(--border-heavy);
  }
  .has-map .intro {
    grid-template-columns: 1fr;
    justify-items: start;
    padding: var(--page-margin);
  }
}

@media (min-width: 40rem) and (max-height: 30rem) {
  :root {
    --font-size-title: 1.75rem;
  }
  .intro h1.long {
    font-size: 1.1875rem;
  }
}

@media (min-width: 64rem) {
  :root {
    --page-margin: 2.5rem;
  }
  .has-map .intro {
    gap: var(--spacing-huge);
  }
  .has-map .stops {
    display: flex;
  }
}
