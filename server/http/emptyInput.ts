import type { onRequestHookHandler } from 'fastify';
import type { z } from 'zod';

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

/** Serializers write an unset field as null or "". Where `schema` rejects that value, the field counts as absent. */
export function parseIgnoringEmptyFields(schema: z.ZodType, body: unknown) {
  const result = schema.safeParse(body);
  const rejectedNames = result.error?.issues.flatMap(({ path }) =>
    path.slice(0, 1),
  );
  if (!rejectedNames?.length) {
    return result;
  }
  const fields = Object.entries(body as object).filter(([name, value]) => {
    const isEmpty = value === null || value === '';
    return !(isEmpty && rejectedNames.includes(name));
  });
  return schema.safeParse(Object.fromEntries(fields));
}
