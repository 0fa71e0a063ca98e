.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: var(--space-sm);
  min-height: var(--size-control);
  padding: var(--space-sm) var(--space-section);
  border: 1px solid var(--color-hairline-strong);
  border-radius: var(--radius-pill);
  background: var(--color-raised);
  color: var(--color-text);
  font: var(--type-title);
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
.button:is(.primary, .danger, .ghost) {
  border-color: transparent;
}
.button.primary {
  background: var(--color-accent);
  color: var(--color-on-accent);
}
.button.danger {
  background: var(--color-red-tint);
  color: var(--color-red);
}
.button.ghost {
  min-height: var(--size-touch);
  padding-inline: var(--space-md);
  background: none;
  color: var(--color-accent);
  font: var(--type-body-strong);
}
.button:hover {
  filter: brightness(1.15);
}
.button:active,
a:active {
  opacity: var(--opacity-pressed);
}
.button:disabled {
  opacity: var(--opacity-disabled);
  cursor: default;
}

.field,
fieldset {
  display: flex;
  flex-direction: column;
  gap: var(--space-sm);
  min-width: 0;
  padding: 0;
  border: 0;
}
.field > :is(label, .label),
legend {
  padding: 0;
  color: var(--color-text-secondary);
  font: var(--type-label);
}
legend {
  margin-bottom: var(--space-sm);
}

.control,
.choice {
  position: relative;
  display: flex;
  align-items: center;
  border: 1px solid var(--color-hairline-strong);
  border-radius: var(--radius-input);
  background: var(--color-sunken);
}
.control:has(> :first-child:focus) {
  border-color: var(--color-accent);
  outline: 1px solid var(--color-accent);
}
.control:has(> :first-child[aria-invalid]) {
  border-color: var(--color-red);
  outline-color: var(--color-red);
}
.control :is(input, select) {
  width: 100%;
  min-width: 0;
  min-height: var(--size-control);
  padding: 0 var(--space-md);
  border: 0;
  border-radius: inherit;
  outline: 0;
  background: inherit;
  color: inherit;
  font: var(--type-input);
  text-overflow: ellipsis;
  appearance: none;
}
.control input.mono {
  font-family: var(--font-mono);
}
.control input[readonly] {
  color: var(--color-text-secondary);
}
.control code {
  flex: 1;
  padding: var(--space-md) 0 var(--space-md) var(--space-md);
  font: var(--type-mono);
  font-variant-ligatures: none;
  word-break: break-all;
  user-select: all;
}
.control select {
  padding-right: var(--size-touch);
  cursor: pointer;
}
.control select + .icon {
  position: absolute;
  right: var(--space-md);
  color: var(--color-text-secondary);
  pointer-events: none;
}
.control button {
  display: flex;
  flex: none;
  align-items: center;
  gap: var(--space-xs);
  min-height: var(--size-touch);
  padding: 0 var(--space-md);
  border: 0;
  border-radius: inherit;
  background: none;
  color: var(--color-accent);
  font: var(--type-label);
  cursor: pointer;
}
.control [data-reveal] {
  color: var(--color-text-secondary);
}
[aria-pressed='true'] .icon-eye,
[aria-pressed='false'] .icon-eye-off {
  display: none;
}

.choice {
  gap: var(--space-md);
  padding: var(--space-sm) var(--space-md);
  border-color: var(--color-hairline);
  cursor: pointer;
}
.choice:hover {
  border-color: var(--color-hairline-strong);
}
.choice:has(:checked) {
  border-color: var(--color-accent-edge);
}
.choice input {
  flex: none;
  width: var(--size-icon);
  height: var(--size-icon);
}

/* Questions that another answer in the form makes pointless. */
form:has([name='role'][value='owner']:checked) .permissions,
form:has([value='mi']:checked) .on-change-to-km,
form:has([value='km']:checked) .on-change-to-mi {
  display: none;
}
