@font-face {
  font-family: Bitter;
  font-weight: 900;
  font-display: swap;
  src: url('Bitter-Black.ttf');
}
@font-face {
  font-family: Onest;
  font-weight: 400;
  font-display: swap;
  src: url('Onest-Regular.ttf');
}
@font-face {
  font-family: Onest;
  font-weight: 700;
  font-display: swap;
  src: url('Onest-Bold.ttf');
}

:root {
  color-scheme: light dark;
  /* iOS Safari would enlarge some paragraphs in landscape. */
  -webkit-text-size-adjust: 100%;
  --font-display: Bitter, Georgia, serif;
  --font-size-title: clamp(1.75rem, 7vw, 2.625rem);
  --icon-button-font-size: min(1.125rem, 26px);
  --border-regular: var(--border-width-regular) solid var(--color-border);
  --border-heavy: var(--border-width-heavy) solid var(--color-border);
  --border-divider: var(--border-width-divider) solid var(--color-divider);
  --hatching: repeating-linear-gradient(
    135deg,
    var(--color-primary) 0 3px,
    transparent 3px 9px
  );
}

*,
*::before,
*::after {
  box-sizing: border-box;
}

[hidden] {
  display: none !important;
}

body {
  margin: 0;
  background: var(--color-background);
  color: var(--color-text);
  font:
    1rem/1.4 Onest,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

h1,
h2,
h3,
p,
ul,
ol,
dl,
dd {
  margin: 0;
}
ul,
ol {
  padding: 0;
  list-style: none;
}

h1,
h2,
.display {
  font: 900 1.1875rem/1.2 var(--font-display);
  font-variant-numeric: lining-nums;
  letter-spacing: 1px;
  text-transform: uppercase;
}

h1 {
  font-size: var(--font-size-title);
  line-height: 1.1;
}
h1.long {
  font-size: clamp(1.1875rem, 3vw, 1.75rem);
  line-height: 1.2;
}
.display.long {
  font: inherit;
  font-weight: 700;
  letter-spacing: 0;
  text-transform: none;
}

a {
  color: inherit;
  text-underline-offset: 3px;
}

:focus-visible {
  outline: var(--border-heavy);
  outline-offset: 3px;
}

::selection {
  background: var(--color-primary);
  color: var(--color-on-primary);
}

.icon {
  flex: none;
  width: 1.25em;
  height: 1.25em;
}
.icon * {
  stroke-width: 2.4;
}

.label {
  font-size: 0.75rem;
  font-weight: 700;
  letter-spacing: 1.2px;
  text-transform: uppercase;
}
.muted {
  color: var(--color-text-muted);
}
.lead {
  color: var(--color-text-muted);
  font-size: 1.0625rem;
}

.stack {
  display: flex;
  flex-direction: column;
  gap: var(--spacing-large);
}
.stack.compact {
  gap: var(--spacing-small);
}
.cluster {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--spacing-medium);
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

/* A phone with enlarged text, where a long word of a title would not fit. */
@media (max-width: 18rem) {
  :root {
    --font-size-title: 10vw;
  }
  h1.long {
    font-size: 1rem;
    letter-spacing: 0;
    text-transform: none;
  }
}

/* A phone at a page zoom of 175% or more, which is how iOS Safari enlarges text. */
@media (max-width: 240px) {
  :root {
    --spacing-medium: 6px;
    --spacing-large: 8px;
    --spacing-huge: 12px;
  }
}

@media (prefers-reduced-motion: reduce) {
  :root {
    --animation-duration: 0ms;
  }
}
