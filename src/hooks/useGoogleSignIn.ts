import { useEffect, useEffectEvent, useState } from 'react';
import type { NoticeProps } from '../components/Notice';
import { accountText } from '../constants/text/account';
import { exchangeGoogleCode, type GoogleExchange } from '../services/account';
import { useDevice } from '../services/device';
import { describeError } from '../services/http/ApiError';
import {
  forgetVerifier,
  openGoogleSignIn,
  savedVerifier,
} from '../services/session/googleSignIn';
import { useIncomingLinks, type IncomingLinks } from '../stores/incomingLinks';
import { useApi } from './useApi';
import { useSignIn } from './useSignIn';

export function useGoogleSignIn() {
  const api = useApi();
  const device = useDevice();
  const signIn = useSignIn(exchangeGoogleCode);
  const returned = useIncomingLinks(links => links.signIn);
  const [busy, setBusy] = useState(false);
  const [notice, setNotice] = useState<NoticeProps>();
  const [unconfirmed, setUnconfirmed] = useState<GoogleExchange>();

  const finish = useEffectEvent(
    async ({ code, confirm, error }: NonNullable<IncomingLinks['signIn']>) => {
      const verifier = await savedVerifier(device);
      if (!verifier) {
        // Not a sign-in that this app started, or one that has already ended.
        return;
      }
      await forgetVerifier(device);
      if (!code) {
        const tone = error === 'cancelled' ? 'neutral' : 'red';
        setNotice({ tone, message: accountText.googleFailures[error] });
      } else if (confirm) {
        setUnconfirmed({ code, verifier });
      } else {
        await signIn({ code, verifier });
      }
    },
  );

  useEffect(() => {
    if (returned) {
      useIncomingLinks.setState({ signIn: undefined });
      setBusy(true);
      finish(returned)
        .catch(error => setNotice({ message: describeError(error) }))
        .finally(() => setBusy(false));
    }
  }, [returned]);

  return {
    busy,
    notice,
    clearNotice: () => setNotice(undefined),
    start: () => {
      setNotice(undefined);
      return openGoogleSignIn(api, device).catch(() =>
        setNotice({ message: accountText.noBrowser }),
      );
    },
    /** Present while the server waits for the code that it mailed. */
    confirm:
      unconfirmed &&
      ((confirmation: string) => signIn({ ...unconfirmed, confirmation })),
    abandon: () => setUnconfirmed(undefined),
  };
}
