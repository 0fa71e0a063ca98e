import type { FastifyReply } from 'fastify';
import { notice, TONES, type Tone } from './parts';

const COOKIE = 'lotlight_notice';

/** Ends a post: the next page shows `message` once. */
export const redirectWithNotice = (
  reply: FastifyReply,
  path: string,
  message: string,
  tone: Tone = 'green',
) =>
  reply
    .setCookie(COOKIE, `${tone} ${message}`, { maxAge: 60 })
    .redirect(path, 303);

export function takeNotice(reply: FastifyReply) {
  const waiting = reply.request.cookies?.[COOKIE] ?? '';
  const tone = TONES.find(name => waiting.startsWith(`${name} `));
  if (!tone) {
    return undefined;
  }
  reply.clearCookie(COOKIE);
  return notice(tone, waiting.slice(tone.length + 1));
}
