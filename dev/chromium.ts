import which from 'which';

/** The browser that journeys and benchmarks drive. */
export function findChromium(): string {
  const found =
    process.env.CHROMIUM_PATH ||
    ['chromium', 'chromium-browser', 'google-chrome']
      .map(name => which.sync(name, { nothrow: true }))
      .find(Boolean);
  if (!found) {
    throw new Error("Chromium isn't on PATH: install it, or set CHROMIUM_PATH");
  }
  return found;
}
