const SHOWN_MS = 3500;

/** Says what a phone would have done, in a strip that takes no taps. */
export function announce(text: string) {
  const strip = document.createElement('div');
  strip.role = 'status';
  strip.textContent = text;
  strip.style.cssText = `
    position: fixed; z-index: 100000; top: 8px; left: 50%; translate: -50%;
    width: max-content; max-width: 86vw; padding: 8px 14px;
    border-radius: 16px; background: #f6f7fb; color: #08090c;
    font: 600 13px system-ui; overflow-wrap: anywhere; pointer-events: none`;
  document.body.append(strip);
  setTimeout(() => strip.remove(), SHOWN_MS);
}
