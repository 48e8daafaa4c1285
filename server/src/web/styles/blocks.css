.panel {
  padding: clamp(var(--spacing-large), 3vw, var(--spacing-huge));
  border: var(--border-heavy);
}

.tag {
  display: inline-block;
  padding: 3px var(--spacing-small);
  border: var(--border-regular);
  background: var(--color-text);
  color: var(--color-background);
  rotate: -1.5deg;
}
.tag.primary {
  background: var(--color-primary);
  color: var(--color-on-primary);
}
.tag.outlined {
  background: none;
  color: var(--color-text);
}

.notice {
  display: flex;
  gap: var(--spacing-medium);
  padding: var(--spacing-medium) var(--spacing-large);
  background: var(--color-text);
  color: var(--color-background);
}
.notice .icon {
  margin-top: 1px;
}
.notice.error {
  border: var(--border-width-heavy) solid var(--color-danger);
  background: none;
  color: var(--color-text);
}
.notice.error :is(.icon, strong) {
  color: var(--color-danger);
}
/* A phone with enlarged text, where a long word needs the notice's full width. */
@media (max-width: 18rem) {
  .notice .icon {
    display: none;
  }
}

.splash {
  display: grid;
  align-content: center;
  gap: var(--spacing-huge);
  max-width: 28rem;
  min-height: 100vh;
  min-height: 100dvh;
  margin-inline: auto;
  padding: var(--spacing-huge);
}
.splash-content {
  display: flex;
  flex-direction: column;
  gap: var(--spacing-huge);
  min-width: 0;
}
.splash-content .tag {
  align-self: flex-start;
  margin-bottom: 0.25rem;
}

.prints {
  width: 100%;
  max-width: 20rem;
  margin-inline: auto;
  overflow: visible;
}
.prints .paper {
  fill: var(--color-print-paper);
  stroke: var(--color-print-outline);
  stroke-width: 2.5;
}
.prints .ink {
  fill: var(--color-print-outline);
}
.prints .green {
  fill: var(--color-primary);
}
.prints .white {
  fill: var(--color-print-paper);
}
.prints .outlined {
  stroke: var(--color-print-outline);
  stroke-width: 2.5;
  stroke-linejoin: round;
}
.prints-icon {
  color: var(--color-print-outline);
}

/* Leaves room for a form with its error and its button. */
@media (max-height: 40rem), (max-width: 21rem) {
  .prints {
    max-width: 160px;
  }
}

@media (min-width: 56rem) {
  .splash {
    grid-template-columns: 1fr 25rem;
    align-items: center;
    gap: 5rem;
    max-width: 64rem;
  }
  .prints {
    max-width: none;
  }
}

/* A phone in landscape, where one column would push the button out of view. */
@media (min-width: 35rem) and (max-height: 30rem) {
  .splash {
    --font-size-title: 1.75rem;
    grid-template-columns: 2fr 3fr;
    align-items: center;
    gap: 2.5rem;
    max-width: 48rem;
    padding-block: var(--spacing-large);
  }
  .splash-content {
    gap: var(--spacing-large);
  }
  .splash .prints {
    max-width: none;
  }
}
