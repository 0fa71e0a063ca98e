import { confirmDiscardIfDirty } from '../hooks/useDiscardGuard';
import { activateDealership } from '../stores/dealerships';

/** Switching unmounts every screen. Resolves to false if the user keeps unsaved edits. */
export async function switchDealership(dealershipId: string) {
  const isConfirmed = await confirmDiscardIfDirty();
  if (isConfirmed) {
    activateDealership(dealershipId);
  }
  return isConfirmed;
}
