.card {
  padding: var(--space-gutter);
  border: 1px solid var(--color-hairline);
  border-radius: var(--radius-tile);
  background: var(--color-card);
}

.notice,
.badge,
.disc {
  background: var(--tint);
  color: var(--ink);
}
.notice {
  display: flex;
  gap: var(--space-row);
  padding: var(--space-md) var(--space-lg);
  border-radius: var(--radius-input);
  font: var(--type-body-strong);
}
.notice .icon {
  height: 1lh;
}
.badge {
  display: inline-flex;
  align-items: center;
  min-height: var(--size-badge);
  padding: 0 var(--space-row);
  border-radius: var(--radius-pill);
  font: var(--type-micro);
  white-space: nowrap;
}
.disc {
  display: grid;
  flex: none;
  place-items: center;
  width: var(--size-icon-disc);
  height: var(--size-icon-disc);
  border-radius: var(--radius-pill);
  font: var(--type-label);
  white-space: nowrap;
}

.rows {
  padding: 0;
  overflow: hidden;
  list-style: none;
}
.rows li + li {
  border-top: 1px solid var(--color-hairline);
}
.row {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr) auto auto;
  align-items: center;
  padding: var(--space-md) var(--space-lg);
  color: inherit;
  text-decoration: none;
  outline-offset: -2px;
}
a.row:hover {
  background: var(--color-raised);
}
.row > .disc {
  grid-row: 1 / 3;
  margin-right: var(--space-md);
}
.row > .icon {
  grid-area: 1 / 4 / 3;
  margin-left: var(--space-sm);
  color: var(--color-text-hint);
}
.row-text {
  display: flex;
  flex-direction: column;
  min-width: 0;
}
.row-title {
  font: var(--type-body-strong);
}
.row-trailing {
  display: flex;
  grid-area: 2 / 2;
  gap: var(--space-xs);
  margin-top: var(--space-xs);
}
.row-trailing time {
  color: var(--color-text-secondary);
  font: var(--type-mono-small);
}

@media (min-width: 600px) {
  .row-trailing {
    grid-area: 1 / 3;
    margin: 0 0 0 var(--space-lg);
  }
}

.chips {
  display: flex;
  flex-wrap: wrap;
  column-gap: var(--space-sm);
}
.chip {
  display: flex;
  align-items: center;
  min-height: var(--size-touch);
  color: inherit;
  font: var(--type-label);
  text-decoration: none;
}
.chip span {
  display: flex;
  align-items: center;
  min-height: var(--size-chip);
  padding: 0 var(--space-lg);
  border: 1px solid var(--color-hairline-strong);
  border-radius: var(--radius-pill);
  background: var(--color-card);
}
.chip:hover span {
  background: var(--color-raised);
}
.chip[aria-current='true'] span {
  border-color: var(--color-accent-edge);
  background: var(--color-accent-tint);
  color: var(--color-accent);
}

.points {
  display: grid;
  gap: var(--space-sm);
  padding-left: var(--space-gutter);
}
.points ::marker {
  color: var(--color-text-hint);
}

.empty {
  display: flex;
  flex-direction: column;
  align-items: center;
  padding-block: var(--size-control);
  text-align: center;
}
.empty .disc {
  --size-icon: var(--size-icon-large);
  width: var(--size-emblem);
  height: var(--size-emblem);
  margin-bottom: var(--space-lg);
}
.empty p {
  max-width: var(--size-dialog-width);
}
.empty p + * {
  margin-top: var(--space-lg);
}
