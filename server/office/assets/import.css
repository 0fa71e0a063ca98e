.drop {
  position: relative;
  isolation: isolate;
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: var(--space-md);
  padding: var(--space-xl) var(--space-lg);
  border: 1.5px dashed var(--color-accent-edge);
  border-radius: var(--radius-row);
  background: var(--color-sunken);
  text-align: center;
}
.drop:is(:hover, .over) {
  border-color: var(--color-accent);
  background: var(--color-accent-tint);
}
.drop:has(:focus-visible) {
  outline: 2px solid var(--color-accent);
  outline-offset: 2px;
}
.drop:has(:disabled) {
  opacity: var(--opacity-disabled);
}
.drop input {
  position: absolute;
  inset: 0;
  z-index: 1;
  width: 100%;
  height: 100%;
  opacity: 0;
  font-size: 0;
  cursor: pointer;
}

[data-failure] p {
  white-space: pre-line;
}

progress {
  width: 100%;
  height: var(--space-sm);
  overflow: hidden;
  border: 0;
  border-radius: var(--radius-pill);
  background: var(--color-accent-tint);
  appearance: none;
}
progress::-webkit-progress-bar {
  background: none;
}
progress::-webkit-progress-value {
  background: var(--color-accent);
}
progress[value]::-moz-progress-bar {
  background: var(--color-accent);
}
@keyframes progress-pulse {
  to {
    background: var(--color-accent);
  }
}
@media (prefers-reduced-motion: no-preference) {
  progress:indeterminate {
    animation: progress-pulse 1s infinite alternate;
  }
}

.tally {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: var(--space-row);
}
.tally dt {
  color: var(--color-text-secondary);
  font: var(--type-label);
}
.tally dd {
  margin-top: var(--space-xs);
  color: var(--ink);
  font: var(--type-figure);
}

.listing {
  max-height: 24rem;
  margin: 0 calc(-1 * var(--space-gutter));
  overflow: auto;
  overflow-wrap: normal;
  outline-offset: -2px;
}
.listing table {
  width: 100%;
  border-spacing: 0;
}
.listing :is(th, td) {
  padding: var(--space-sm);
  border-top: 1px solid var(--color-hairline);
  text-align: left;
}
.listing :is(th, td):first-child {
  padding-left: var(--space-gutter);
}
.listing :is(th, td):last-child {
  padding-right: var(--space-gutter);
}
.listing thead th {
  position: sticky;
  top: 0;
  border: 0;
  background: var(--color-raised);
  color: var(--color-text-secondary);
  font: var(--type-label);
  white-space: nowrap;
}
.listing tbody th {
  min-width: 10rem;
  font: var(--type-body-strong);
  overflow-wrap: anywhere;
}
.listing tbody th span {
  display: block;
  font: var(--type-caption);
}
.listing .figure {
  text-align: right;
}
.listing .figure + :not(.figure) {
  padding-left: var(--space-section);
}
.listing td.figure {
  font: var(--type-mono);
}
.listing :is(.figure, time) {
  white-space: nowrap;
}
.listing :is(td.row-number, .row-list, .numbers, del) {
  color: var(--color-text-secondary);
  font: var(--type-mono-small);
}
.listing del {
  display: block;
}
.listing .numbers {
  white-space: pre;
}
.listing .row-list {
  min-width: clamp(5.5rem, 14vw, 11rem);
}
.listing .wide {
  width: 100%;
  overflow-wrap: anywhere;
}

.mapping {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(13rem, 100%), 1fr));
  gap: var(--space-gutter) var(--space-lg);
}
.mapping :is(label, .caption) {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.mapping select:has([value='']:checked) {
  color: var(--color-text-secondary);
}
.unread summary {
  color: var(--color-accent);
  font: var(--type-body-strong);
  line-height: var(--size-touch);
  cursor: pointer;
}

.actions.pinned {
  position: sticky;
  bottom: calc(var(--size-dock) + var(--space-gutter));
  align-self: center;
  padding: var(--space-sm);
  border: 1px solid var(--color-hairline-strong);
  border-radius: calc(var(--size-dock) / 2);
  background: var(--color-card);
  box-shadow: var(--shadow-floating);
}

.downloads {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(17rem, 100%), 1fr));
  gap: var(--space-lg);
}
.downloads .button {
  margin-top: auto;
}

@media (max-width: 599px) {
  .listing .row-number {
    display: none;
  }
  .listing .row-number + th {
    padding-left: var(--space-gutter);
  }
}
@media (min-width: 768px) {
  .tally {
    grid-template-columns: repeat(4, minmax(0, 1fr));
  }
  .actions.pinned {
    bottom: var(--space-gutter);
  }
}
