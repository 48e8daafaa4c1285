.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: var(--spacing-small);
  min-height: 3.25rem;
  padding: var(--spacing-small) var(--spacing-large);
  border: var(--border-heavy);
  border-radius: 0;
  background: var(--color-background);
  color: var(--color-text);
  font: 900 0.9375rem/1.2 var(--font-display);
  font-variant-numeric: lining-nums;
  letter-spacing: 1.2px;
  text-align: center;
  text-decoration: none;
  text-transform: uppercase;
  cursor: pointer;
  transition:
    translate var(--animation-duration),
    box-shadow var(--animation-duration),
    background-color var(--animation-duration);
}

.button:hover {
  background: var(--color-surface);
}
.button:active {
  translate: 2px 2px;
}

.button.small {
  min-height: var(--touch-target-size);
  padding-inline: var(--spacing-medium);
  border-width: var(--border-width-regular);
  font-size: 0.8125rem;
}

.button.primary {
  background: var(--color-primary);
  color: var(--color-on-primary);
  box-shadow: 4px 4px 0 var(--color-border);
  rotate: -1deg;
}
.button.primary:hover {
  box-shadow: 6px 6px 0 var(--color-border);
}
.button.primary:active {
  box-shadow: 0 0 0 var(--color-border);
  translate: 4px 4px;
}
.button.primary:focus-visible {
  outline-offset: 7px;
}

.stack > .button.primary {
  margin-top: var(--spacing-small);
}

.button.destructive {
  background: var(--color-danger);
  color: var(--color-background);
}

.icon-button {
  display: inline-grid;
  flex: none;
  place-items: center;
  width: var(--touch-target-size);
  height: var(--touch-target-size);
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font-size: var(--icon-button-font-size);
  cursor: pointer;
}
.icon-button:hover {
  background: var(--color-surface);
}

.field {
  display: flex;
  flex-direction: column;
  gap: 0.5rem;
}
.field-control {
  position: relative;
}

.field input,
.field select {
  width: 100%;
  min-height: 3.25rem;
  padding: 0 var(--spacing-medium);
  border: var(--border-regular);
  border-radius: 0;
  appearance: none;
  background: var(--color-background);
  color: inherit;
  font: inherit;
  font-size: 1.0625rem;
  font-weight: 700;
  text-overflow: ellipsis;
}

.field input::placeholder {
  color: var(--color-text-muted);
  font-weight: 400;
  opacity: 1;
}

.field :is(input, select):focus-visible {
  outline: 4px solid var(--color-primary);
  outline-offset: 0;
  box-shadow: inset 0 0 0 1px var(--color-border);
}

.field [aria-invalid='true'] {
  border: var(--border-width-heavy) solid var(--color-danger);
  /* Autofocus then scrolls the error below the field into view too. */
  scroll-margin-bottom: 6rem;
}

.field input[aria-invalid='true']:focus-visible {
  outline: var(--border-width-regular) solid var(--color-danger);
  outline-offset: 2px;
  box-shadow: none;
}

.field .has-accessory {
  padding-right: calc(var(--touch-target-size) + var(--spacing-small));
}
.field-accessory {
  position: absolute;
  top: 50%;
  right: var(--spacing-tiny);
  translate: 0 -50%;
}
span.field-accessory {
  pointer-events: none;
}

[data-password-toggle][aria-pressed='true'] .icon:first-child,
[data-password-toggle][aria-pressed='false'] .icon:last-child {
  display: none;
}

.field-hint {
  color: var(--color-text-muted);
  font-size: 0.875rem;
}
.field-error {
  display: flex;
  gap: var(--spacing-small);
  color: var(--color-danger);
  font-weight: 700;
}

.switch {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: var(--spacing-large);
  min-height: var(--touch-target-size);
  cursor: pointer;
}
.switch .field-hint {
  display: block;
}

.switch input {
  flex: none;
  width: 56px;
  height: 32px;
  min-height: 0;
  margin: 0;
  padding: 3px;
  border: var(--border-regular);
  border-radius: 0;
  appearance: none;
  background: var(--color-surface);
  /* A forced palette would remove the fills, which alone show the state. */
  forced-color-adjust: none;
  cursor: inherit;
  transition: background-color var(--animation-duration);
}
.switch input:focus-visible {
  outline: var(--border-heavy);
  outline-offset: 3px;
  box-shadow: none;
}
.switch input::before {
  display: block;
  width: 22px;
  height: 22px;
  background: var(--color-text-muted);
  content: '';
  transition: translate var(--animation-duration);
}
.switch input:checked {
  background: var(--color-primary);
}
.switch input:checked::before {
  background: var(--color-on-primary);
  translate: 24px;
}

/* A phone with enlarged text, where the label needs the button's full width. */
@media (max-width: 18rem) {
  .button:not(.small) .icon {
    display: none;
  }
  /* Keeps a label closer to its own control than to the previous field. */
  .field + :is(.field, .switch) {
    margin-top: 0.5rem;
  }
}
