* {
  box-sizing: border-box;
  margin: 0;
}
[hidden] {
  display: none !important;
}
:focus-visible {
  outline: 2px solid var(--color-accent);
  outline-offset: 2px;
}

body {
  background: var(--color-page);
  color: var(--color-text);
  font: var(--type-body);
  overflow-wrap: anywhere;
  accent-color: var(--color-accent);
  -webkit-font-smoothing: antialiased;
}
h1 {
  font: var(--type-headline);
  letter-spacing: var(--tracking-headline);
}
h2 {
  font: var(--type-section);
  letter-spacing: var(--tracking-section);
}
h3 {
  font: var(--type-title);
  letter-spacing: var(--tracking-title);
}
:is(h1, h2) + p {
  margin-top: var(--space-xs);
}
strong {
  font-family: var(--font-bold);
  font-weight: normal;
}
a {
  color: var(--color-accent);
}

.kicker {
  margin-bottom: var(--space-xs);
  color: var(--color-accent);
  font: var(--type-kicker);
  letter-spacing: var(--tracking-kicker);
  text-transform: uppercase;
}
.secondary {
  color: var(--color-text-secondary);
}
.caption {
  color: var(--color-text-secondary);
  font: var(--type-caption);
}
.error {
  color: var(--color-red);
}
.mono {
  font: var(--type-mono);
}

.icon {
  display: inline-block;
  flex: none;
  width: var(--size-icon);
  height: var(--size-icon);
  background: currentColor;
  mask: var(--icon) center / contain no-repeat;
}

.stack {
  display: flex;
  flex-direction: column;
  gap: var(--space-lg);
}
.actions {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-row);
}
.readable {
  max-width: var(--size-readable-width);
}
.columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: var(--space-lg);
}

@media (min-width: 1024px) {
  .actions.when-stacked {
    display: none;
  }
  .columns {
    grid-template-columns: minmax(0, 10fr) minmax(0, 7fr);
  }
  .columns.even {
    grid-template-columns: repeat(2, minmax(0, 1fr));
  }
}
