/** The nth of `items`, round and round: varied data that is the same on every run. */
export const cycle = <T>(items: readonly T[], n: number) =>
  items[n % items.length]!;

export const minutesAgo = (minutes: number) =>
  new Date(Date.now() - minutes * 60_000).toISOString();

export const daysAgo = (days: number) => minutesAgo(days * 24 * 60);
