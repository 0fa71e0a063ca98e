import type { onRequestHookHandler } from 'fastify';

/** Many clients set Content-Type on every request, and Fastify rejects one that has no body. */
export const ignoreContentTypeOfEmptyBody: onRequestHookHandler = (
  { raw: { headers } },
  _reply,
  done,
) => {
  const hasBody =
    'transfer-encoding' in headers || Number(headers['content-length']) > 0;
  if (!hasBody) {
    delete headers['content-type'];
  }
  done();
};

/** Serializers write an unset field as null or "". In a POST body, both mean that it is absent. */
export function omitEmptyFields(body: unknown) {
  if (typeof body !== 'object' || body === null || Array.isArray(body)) {
    return body;
  }
  return Object.fromEntries(
    Object.entries(body).filter(([, value]) => value !== null && value !== ''),
  );
}
