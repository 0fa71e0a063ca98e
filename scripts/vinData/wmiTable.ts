import { badgeOf } from '../../server/catalog/decoder/makes';
import type { Vpic } from './readVpic';

/** Each make, as its badge reads, with its WMIs separated by spaces. */
export function wmiTable({ schemas, spans, wmiMakes }: Vpic) {
  const codes = new Map<string, Set<string>>();
  for (const { wmi, make } of wmiMakes) {
    const badges = spans
      .filter(span => span.wmi === wmi)
      .flatMap(({ schemaId, lastYear }) =>
        (schemas.get(schemaId) ?? [])
          .filter(([, element]) => element === 'model')
          .map(([, , model]) => badgeOf(make, model, lastYear ?? Infinity)),
      );
    for (const badge of new Set([make, ...badges])) {
      codes.set(badge, (codes.get(badge) ?? new Set()).add(wmi));
    }
  }
  return Object.fromEntries(
    [...codes]
      .sort(([a], [b]) => a.localeCompare(b, 'en'))
      .map(([make, wmis]) => [make, [...wmis].sort().join(' ')]),
  );
}
