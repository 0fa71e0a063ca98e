export const zoneName = (timeZone: string) => timeZone.replaceAll('_', ' ');

/** Writes instants as the dealership's own clock showed them. */
export function clockOf(timeZone: string) {
  const format = new Intl.DateTimeFormat('en-US', {
    dateStyle: 'medium',
    timeStyle: 'short',
    timeZone,
  });
  return (instant: string) => format.format(new Date(instant));
}
