.section-title {
  padding-bottom: var(--spacing-small);
  border-bottom: var(--border-regular);
}

h2.label {
  font-family: inherit;
}

.actions,
.split {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--spacing-large);
}
.actions > * {
  flex: 1 1 auto;
}
.split .row-text {
  flex-basis: 16rem;
}

.row {
  display: flex;
  align-items: center;
  gap: var(--spacing-large);
  padding-block: var(--spacing-medium);
}
.row + .row {
  border-top: var(--border-divider);
}
.row-text {
  display: grid;
  flex: 1;
  gap: 2px;
  min-width: 0;
}

.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 48px;
  height: 48px;
  border: var(--border-regular);
  font-size: 20px;
  letter-spacing: 0;
  rotate: -2deg;
}
.avatar.primary {
  background: var(--color-primary);
  color: var(--color-on-primary);
}
.avatar.inactive {
  border-style: dashed;
  background: var(--color-surface);
  color: var(--color-text-muted);
}
li:nth-child(even) .avatar {
  rotate: 2deg;
}

.cards {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(100%, 19rem), 1fr));
  gap: 1.5rem;
}
/* Leaves room for the tag above the first card. */
h2 + .cards {
  margin-top: 0.5rem;
}

.card {
  position: relative;
  display: flex;
  align-items: center;
  gap: var(--spacing-large);
  height: 100%;
  padding: 1.25rem var(--spacing-large);
  border: var(--border-regular);
  text-decoration: none;
  transition:
    box-shadow var(--animation-duration),
    translate var(--animation-duration);
}
.card:hover {
  box-shadow: 4px 4px 0 var(--color-border);
}
.card:active {
  box-shadow: none;
  translate: 2px 2px;
}
.card .tag {
  position: absolute;
  top: -1.15em;
  right: var(--spacing-medium);
}
.card .tag.outlined {
  background: var(--color-background);
}

.address {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: var(--spacing-medium);
}
.address strong {
  flex: 1 1 12rem;
  -webkit-user-select: all;
  user-select: all;
}
.panel .address strong {
  font-size: clamp(1.125rem, 4vw, 1.75rem);
  line-height: 1.2;
}

.metrics {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: var(--spacing-huge) var(--spacing-large);
}
.metrics > div {
  display: grid;
  align-content: start;
  gap: var(--spacing-tiny);
}
.metrics .display {
  font-size: var(--font-size-title);
}
.metrics .disk {
  grid-column: 1 / -1;
}
.metrics .disk .display {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  column-gap: var(--spacing-medium);
}
.metric-detail {
  font:
    1rem Onest,
    sans-serif;
  letter-spacing: 0;
  text-transform: none;
  white-space: nowrap;
}

progress {
  display: block;
  width: 100%;
  height: 14px;
  border: var(--border-regular);
  border-radius: 0;
  appearance: none;
  background: none;
  color: var(--color-primary);
}
.almost-full progress {
  color: var(--color-danger);
}
progress::-webkit-progress-bar {
  background: none;
}
progress::-webkit-progress-value {
  background: currentColor;
}
progress::-moz-progress-bar {
  background: currentColor;
}

.usage {
  flex-wrap: wrap;
  justify-content: space-between;
  row-gap: 6px;
}

.job-counts {
  padding-top: var(--spacing-medium);
}
.job {
  flex-wrap: wrap;
  row-gap: var(--spacing-tiny);
}
.job .row-text {
  flex-basis: 10rem;
}
.job details {
  flex-basis: 100%;
}
.job-state.failed {
  color: var(--color-danger);
  font-weight: 700;
}
.job summary {
  display: flex;
  align-items: center;
  gap: var(--spacing-tiny);
  min-height: var(--touch-target-size);
  font-size: 0.875rem;
  cursor: pointer;
}
.job summary::-webkit-details-marker {
  display: none;
}
.job summary .icon {
  transition: rotate var(--animation-duration);
}
.job [open] summary .icon {
  rotate: 180deg;
}
.job pre {
  margin: 0;
  padding: var(--spacing-medium);
  background: var(--color-surface);
  font-size: 0.8125rem;
  white-space: pre-wrap;
}

.details {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 10.25rem), 1fr));
  gap: var(--spacing-large);
}

/* A phone with enlarged text. */
@media (max-width: 18rem) {
  .card .avatar,
  .card .icon {
    display: none;
  }
  .usage strong {
    flex-basis: 100%;
  }
}

@media (min-width: 48rem) {
  h2 + .cards {
    grid-template-columns: 1fr 1fr;
    column-gap: 4rem;
  }
  .metrics {
    --font-size-title: min(4vw, 2.625rem);
    grid-template-columns: repeat(4, minmax(0, 1fr));
    column-gap: 4rem;
  }
  .metrics .disk {
    grid-column: span 2;
  }
  .metrics dt,
  .metrics > :not(.disk) dd {
    white-space: nowrap;
  }
}
