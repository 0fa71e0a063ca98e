/* eslint-env browser */
// Conveniences only: every page works without them.

for (const button of document.querySelectorAll('[data-reveal]')) {
  const input = document.getElementById(button.dataset.reveal);
  button.addEventListener('click', () => {
    const isRevealed = input.type === 'password';
    input.type = isRevealed ? 'text' : 'password';
    button.setAttribute('aria-pressed', isRevealed);
  });
}

for (const button of document.querySelectorAll('[data-copy]')) {
  const { textContent } = button.previousElementSibling;
  const label = button.lastElementChild;
  // Browsers offer the clipboard only over HTTPS and on loopback.
  button.hidden = !navigator.clipboard;
  button.addEventListener('blur', () => (label.textContent = 'Copy'));
  button.addEventListener('click', async () => {
    await navigator.clipboard.writeText(textContent);
    label.textContent = 'Copied';
  });
}

for (const boxes of document.querySelectorAll('[data-role-defaults]')) {
  const defaults = JSON.parse(boxes.dataset.roleDefaults);
  boxes.form.addEventListener('change', ({ target }) => {
    if (target.name === 'role') {
      for (const box of boxes.elements) {
        box.checked = target.defaultChecked
          ? box.defaultChecked
          : defaults[target.value][box.name];
      }
    }
  });
}

// The second click of a double click would post again, and be refused.
document.addEventListener('click', event => {
  if (event.detail > 1 && event.target.closest('button')?.type === 'submit') {
    event.preventDefault();
  }
});
