import { setAiConsent } from '../services/descriptions';
import { updateDealership } from '../stores/dealerships';
import { useApi } from './useApi';
import { useMembership } from './useMembership';
import { useWrite } from './useWrite';

/** Gives or withdraws the active dealership's consent. */
export function useAiConsent() {
  const api = useApi();
  const { dealership } = useMembership();
  return useWrite({
    send: (accepted: boolean) => setAiConsent(api, dealership.id, accepted),
    onSuccess: updated => updateDealership(updated),
  });
}
