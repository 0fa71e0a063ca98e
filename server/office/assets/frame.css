.wordmark {
  display: inline-flex;
  flex: none;
  align-items: center;
  gap: var(--space-row);
  font: var(--type-section);
  letter-spacing: var(--tracking-section);
}
.wordmark img {
  width: var(--size-icon-disc);
  height: var(--size-icon-disc);
  border-radius: var(--radius-input);
}

.plain {
  display: flex;
  flex-direction: column;
  justify-content: center;
  gap: var(--space-section);
  max-width: calc(var(--size-dialog-width) + 2 * var(--space-gutter));
  min-height: 100dvh;
  margin: auto;
  padding: var(--space-xl) var(--space-gutter);
}
body:has(.plain) {
  background: radial-gradient(
      48rem 24rem at top,
      var(--color-accent-tint),
      var(--color-clear)
    )
    no-repeat var(--color-page);
}

.bar,
.frame {
  max-width: var(--size-page-width);
  margin: auto;
  padding: var(--space-md) var(--space-gutter);
  box-sizing: content-box;
}
.bar {
  display: flex;
  align-items: center;
  gap: var(--space-md);
}
.bar .wordmark,
.bar .caption {
  display: none;
}
.bar form {
  flex: none;
  margin-left: auto;
  margin-right: calc(-1 * var(--space-md));
}

.pill {
  display: inline-flex;
  align-items: center;
  gap: var(--space-sm);
  min-width: 0;
  min-height: var(--size-touch);
  padding: 0 var(--space-lg);
  border: 1px solid var(--color-hairline-strong);
  border-radius: var(--radius-pill);
  background: var(--color-card);
  color: inherit;
  font: var(--type-label);
  text-decoration: none;
}
a.pill:hover {
  background: var(--color-raised);
}
.pill > :first-child,
.bar .caption {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.pill .icon {
  width: var(--size-icon-small);
  color: var(--color-text-secondary);
}

.page {
  display: flex;
  flex-direction: column;
  gap: var(--space-gutter);
  min-width: 0;
  padding-bottom: calc(var(--size-dock) + var(--space-xl));
}
.back {
  display: inline-flex;
  align-items: center;
  gap: var(--space-sm);
  min-height: var(--size-touch);
  margin-top: calc(-1 * var(--space-md));
  font: var(--type-label);
  text-decoration: none;
}

/* The app's floating dock on a phone, and a side rail on a laptop. */
html {
  scroll-padding-bottom: calc(2 * var(--size-dock));
}
.tabs {
  position: fixed;
  inset: auto var(--space-md) var(--space-md);
  z-index: 1;
  display: flex;
  max-width: var(--size-dock-width);
  min-height: var(--size-dock);
  margin: auto;
  padding: 0 var(--space-sm);
  border: 1px solid var(--color-hairline-strong);
  border-radius: var(--radius-pill);
  background: var(--color-raised);
  box-shadow: var(--shadow-floating);
}
.tabs a {
  display: flex;
  flex: auto;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: var(--space-xs);
  color: var(--color-text-secondary);
  font: var(--type-micro);
  text-align: center;
  text-decoration: none;
}
.tabs a:hover {
  color: var(--color-text);
}
.tabs a[aria-current='page'] {
  color: var(--color-accent);
}

@media (min-width: 768px) {
  .bar {
    gap: var(--space-lg);
    padding-block: var(--space-gutter);
  }
  .bar .wordmark {
    display: inline-flex;
    width: 12rem;
  }
  .bar .caption {
    display: block;
    margin-left: auto;
  }
  .bar form {
    margin-left: 0;
  }
  .frame {
    display: grid;
    grid-template-columns: 11rem minmax(0, 1fr);
    align-items: start;
    gap: var(--space-xl);
  }
  .page {
    gap: var(--space-section);
    padding-bottom: var(--space-xl);
  }
  .tabs {
    position: sticky;
    inset: var(--space-section) auto auto;
    flex-direction: column;
    gap: var(--space-xs);
    margin: 0;
    padding: 0;
    border: 0;
    background: none;
    box-shadow: none;
  }
  .tabs a {
    flex-direction: row;
    justify-content: start;
    gap: var(--space-md);
    min-height: var(--size-touch);
    padding: 0 var(--space-lg);
    border-radius: var(--radius-pill);
    font: var(--type-body-strong);
  }
  .tabs a[aria-current='page'] {
    background: var(--color-accent-tint);
  }
}
