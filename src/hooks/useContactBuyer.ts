import type { ContactWay, Lead } from '@lotlight/domain/lead';
import { leadText } from '../constants/text/leads';
import { useDevice } from '../services/device';
import { isUnreachable } from '../services/http/ApiError';
import { pause } from '../utils/pause';
import { toast } from '../utils/toast';
import { useLogActivity } from './useLeadWrites';

const RETRIES = 3;
const DOUBLE_TAP_MS = 700;

/** Opens the dialer, messages or mail, and logs it only if that app opened. */
export function useContactBuyer(lead: Lead) {
  const { links } = useDevice();
  const { mutateAsync } = useLogActivity(lead, {
    // Leaving for the other app can cut the request off. A retry waits until
    // ours is in front again, and repeats the idempotency key.
    retry: (failures, error) => failures < RETRIES && isUnreachable(error),
    quiet: isUnreachable,
  });

  function log(way: ContactWay): Promise<unknown> {
    return mutateAsync({ type: way }).catch(error => {
      if (isUnreachable(error)) {
        toast.error(leadText.notLogged[way], {
          label: leadText.logAgain,
          onPress: () => log(way),
        });
      }
    });
  }

  return (way: ContactWay, link: string) =>
    links.open(link).then(
      // Long enough to absorb a double tap, but a slow network must not block a redial.
      () => Promise.race([log(way), pause(DOUBLE_TAP_MS)]),
      () => toast.error(leadText.notOnDevice),
    );
}
