html {
  scroll-padding-bottom: 6rem;
}

.masthead {
  border-bottom: var(--border-heavy);
}

.masthead-content,
.page {
  max-width: 68rem;
  margin-inline: auto;
  padding-inline: clamp(var(--spacing-large), 4vw, 2rem);
}

.masthead-content {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--spacing-small) var(--spacing-large);
  padding-block: var(--spacing-medium);
}
.masthead-title {
  display: grid;
  flex: 1 1 8rem;
  gap: 2px;
}

.button.small {
  white-space: nowrap;
}

.tabs {
  position: fixed;
  inset: auto 0 0;
  z-index: 1;
  display: flex;
  border-top: var(--border-heavy);
  background: var(--color-background);
}

.tab {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
  align-items: center;
  gap: var(--spacing-tiny);
  padding-block: var(--spacing-small);
  text-decoration: none;
  white-space: nowrap;
  outline-offset: -3px;
}

.tab-icon {
  display: grid;
  place-items: center;
  width: 46px;
  height: 32px;
  font-size: 17px;
}
.tab:hover .tab-icon {
  background: var(--color-surface);
}
.tab[aria-current] .tab-icon {
  border: var(--border-regular);
  background: var(--color-primary);
  color: var(--color-on-primary);
  rotate: -2deg;
}

.tab-count {
  position: absolute;
  top: 2px;
  left: calc(50% + 12px);
  min-width: 1.25rem;
  padding: 1px var(--spacing-tiny);
  background: var(--color-text);
  color: var(--color-background);
  letter-spacing: 0;
  text-align: center;
  rotate: 3deg;
}

.page,
.sections {
  display: flex;
  flex-direction: column;
  gap: 2rem;
}
.page {
  padding-block: var(--spacing-huge) 7rem;
}
.page.narrow > * {
  max-width: 32rem;
}

.page-heading {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: var(--spacing-large);
}
.page-title {
  display: grid;
  justify-items: start;
  gap: var(--spacing-small);
}

.back-link {
  display: flex;
  align-items: center;
  gap: var(--spacing-small);
  min-height: var(--touch-target-size);
  margin-block: calc(-1 * var(--spacing-medium)) calc(-1 * var(--spacing-tiny));
  text-decoration: none;
}
.back-link:hover {
  text-decoration: underline;
}
.back-link .icon {
  font-size: 1rem;
}

.columns {
  display: grid;
  align-items: start;
  gap: 2.5rem 4rem;
}

/* A wide screen, and a phone whose enlarged labels do not fit in one bar. */
@media (min-width: 48rem), (max-width: 18rem) {
  .tabs {
    position: static;
    flex-wrap: wrap;
    border: 0;
  }
  .tab {
    flex: none;
    flex-direction: row;
    gap: 6px;
    padding-inline: var(--spacing-small) var(--spacing-medium);
  }
  .tab-icon {
    width: 36px;
  }
  .tab-count {
    position: static;
  }
  .page {
    padding-bottom: 2.5rem;
  }
}

@media (max-width: 18rem) {
  .tabs {
    column-gap: var(--spacing-large);
  }
  .tab {
    flex: 1 1 4.5rem;
    padding-inline: 0;
  }
}

/* A page zoom at which two tabs fit in a row only with icons above labels. */
@media (max-width: 240px) {
  .tab {
    flex-direction: column;
  }
  .tab-count {
    position: absolute;
  }
}

@media (min-width: 48rem) {
  .page {
    padding-top: 2.5rem;
  }
  .columns {
    grid-template-columns: 1fr 1fr;
  }
}
