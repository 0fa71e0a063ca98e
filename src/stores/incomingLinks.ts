import { GOOGLE_FAILURES } from '@lotlight/domain/account';
import { idSchema } from '@lotlight/domain/fields';
import { getStateFromPath } from '@react-navigation/native';
import { z } from 'zod';
import { create } from 'zustand';
import { APP_LINK_PREFIX, type Links } from '../services/device';

const PATHS = { screens: { lead: 'leads/:leadId', signIn: 'sign-in' } };

const linksSchema = z
  .object({
    lead: z.object({ leadId: idSchema, dealership: idSchema.optional() }),
    signIn: z.object({
      code: z.string().optional(),
      confirm: z.string().optional(),
      error: z.enum(GOOGLE_FAILURES).catch('failed'),
    }),
  })
  .partial();

export type IncomingLinks = z.infer<typeof linksSchema>;

/** Links wait here until a screen can follow them, so a lead outlasts sign-in. */
export const useIncomingLinks = create<IncomingLinks>(() => ({}));

/** Any app can send a link, so one that is not ours reads as nothing. */
export function readLink(url: string | null): IncomingLinks {
  if (!url?.startsWith(APP_LINK_PREFIX)) {
    return {};
  }
  // A browser keeps the fragment of an address through its redirects.
  const path = url.slice(APP_LINK_PREFIX.length).replace(/#.*/, '');
  try {
    const route = getStateFromPath(path, PATHS)?.routes[0];
    return route ? linksSchema.parse({ [route.name]: route.params }) : {};
  } catch {
    return {};
  }
}

export function watchLinks(links: Links) {
  const receive = (url: string | null) =>
    useIncomingLinks.setState(readLink(url));
  useIncomingLinks.setState({}, true);
  void links.initial().then(receive);
  return links.subscribe(receive);
}
