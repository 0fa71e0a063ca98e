import { confirmDiscard } from '../hooks/useDiscardGuard';
import { activateDealership } from '../stores/dealerships';
import { hasUnsavedEdits } from '../stores/unsavedEdits';

/** Switching closes every screen. Resolves to false if the user kept their edits. */
export async function switchDealership(dealershipId: string) {
  const agreed = !hasUnsavedEdits() || (await confirmDiscard());
  if (agreed) {
    activateDealership(dealershipId);
  }
  return agreed;
}
