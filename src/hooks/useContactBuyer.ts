import type { ContactWay, Lead } from '@lotlight/domain/lead';
import { leadText } from '../constants/text/leads';
import { useDevice } from '../services/device';
import { isUnreachable } from '../services/http/ApiError';
import { pause } from '../utils/pause';
import { toast } from '../utils/toast';
import { useLogActivity } from './useLeadWrites';

const MAX_RETRIES = 3;
const DOUBLE_TAP_MS = 700;

/** Opens the dialer, messages or mail, and logs an activity only if that app opened. */
export function useContactBuyer(lead: Lead) {
  const { links } = useDevice();
  const { mutateAsync } = useLogActivity(lead, {
    // Moving to the background can abort the request. React Query defers the
    // retry until the app is in the foreground, and the idempotency key is reused.
    retry: (failureCount, error) =>
      failureCount < MAX_RETRIES && isUnreachable(error),
    quiet: isUnreachable,
  });

  function logContact(way: ContactWay, startedAt: number): Promise<unknown> {
    return mutateAsync({ type: way, startedAt }).catch(error => {
      if (isUnreachable(error)) {
        toast.error(leadText.notLogged[way], {
          label: leadText.logAgain,
          onPress: () => logContact(way, startedAt),
        });
      }
    });
  }

  return (way: ContactWay, link: string) =>
    links.open(link).then(
      // Long enough to absorb a double tap, but a slow network must not block a redial.
      hasOpened =>
        hasOpened &&
        Promise.race([logContact(way, Date.now()), pause(DOUBLE_TAP_MS)]),
      () => toast.error(leadText.notOnDevice),
    );
}
