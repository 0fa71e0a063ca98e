import fc from 'fast-check';
import { flattenLeadPages, latestFirst, placeLead } from '../leadLists';

const lead = fc.record({
  id: fc.constantFrom(...'abcdefghij'),
  status: fc.constantFrom('new', 'won'),
  inquiredAt: fc.nat(4).map(day => new Date(day * 86_400_000).toISOString()),
});

test('after a change, the loaded pages are still the start of the true list', () => {
  fc.assert(
    fc.property(
      fc.uniqueArray(lead, { selector: ({ id }) => id }),
      lead,
      (leads, changed) => {
        const newOnes = all =>
          all.filter(({ status }) => status === 'new').sort(latestFirst);
        const before = newOnes(leads);
        const pages = [0, 2]
          .filter(start => start === 0 || start < before.length)
          .map(start => ({
            items: before.slice(start, start + 2),
            nextCursor: before.length > start + 2 ? 'more' : null,
          }));
        const after = newOnes([
          ...leads.filter(({ id }) => id !== changed.id),
          changed,
        ]);
        const loaded = after.filter(
          row => before.length <= 4 || latestFirst(row, before[3]) < 0,
        );

        expect(
          placeLead(pages, changed, { status: 'new' }).flatMap(
            page => page.items,
          ),
        ).toEqual(loaded);
      },
    ),
    { numRuns: 500 },
  );
});

test('a lead repeated on a later page keeps its first position', () => {
  const pages = [
    { items: [{ id: 'c' }, { id: 'a' }] },
    { items: [{ id: 'b' }, { id: 'c' }] },
  ];
  expect(flattenLeadPages(pages).map(({ id }) => id)).toEqual(['c', 'a', 'b']);
});
