import type { Page } from '@lotlight/domain/fields';
import {
  PREVIEW_LENGTH,
  type Lead,
  type LeadSummary,
} from '@lotlight/domain/lead';
import { isDue } from '@lotlight/domain/leadProgress';
import { matchesLeadSearch } from '@lotlight/domain/leadSearch';
import type { LeadSelection } from '../types/leads';

export const isSelected = (
  lead: LeadSummary,
  { status, vehicleId, mine, dueBy, q }: LeadSelection,
) =>
  (!status || lead.status === status) &&
  (!vehicleId || lead.vehicleId === vehicleId) &&
  (!mine || lead.assigneeId === mine) &&
  (!dueBy || isDue(lead, dueBy)) &&
  (!q || matchesLeadSearch(lead, q));

/** The server's order. */
export const latestFirst = (a: LeadSummary, b: LeadSummary) =>
  a.inquiredAt + a.id >= b.inquiredAt + b.id ? -1 : 1;

/** Puts a changed lead where it now belongs, which may be past the loaded pages or nowhere. */
export function placeLead(
  pages: Page<LeadSummary>[],
  lead: LeadSummary,
  selection: LeadSelection,
) {
  const home =
    isSelected(lead, selection) &&
    pages.find(
      ({ items, nextCursor }) =>
        !nextCursor || items.some(item => latestFirst(lead, item) < 0),
    );
  return pages.map(page => {
    const others = page.items.filter(item => item.id !== lead.id);
    return {
      ...page,
      items: page === home ? [...others, lead].sort(latestFirst) : others,
    };
  });
}

/** A later page can repeat a lead that has since moved up. The first occurrence wins. */
export function flattenLeadPages(pages: Page<LeadSummary>[]) {
  const leadsById = new Map<string, LeadSummary>();
  for (const lead of pages.flatMap(page => page.items)) {
    if (!leadsById.has(lead.id)) {
      leadsById.set(lead.id, lead);
    }
  }
  return [...leadsById.values()];
}

/** As much of a lead as its row tells, to show until the whole of it arrives. */
export const leadFromRow = (row: LeadSummary, dealershipId: string): Lead => ({
  ...row,
  dealershipId,
  message:
    row.message.length < PREVIEW_LENGTH ? row.message : `${row.message}…`,
  vehicle: null,
  wantedVehicle: row.vehicleTitle,
  tradeIn: null,
  details: null,
});
