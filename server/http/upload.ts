import { once } from 'node:events';
import { invalidField, Refusal } from '@lotlight/domain/errors';
import { LIMITS } from '@lotlight/domain/limits';
import type { FastifyRequest } from 'fastify';

export const megabytes = (bytes: number) => `${bytes / 2 ** 20} MB`;

/** The one file of a multipart request. The route needs @fastify/multipart. */
export async function receiveFile(
  request: FastifyRequest,
  field: string,
  limitBytes: number,
): Promise<{ name: string; bytes: Buffer }> {
  const missing = () =>
    invalidField(field, `Send one file as the multipart field "${field}"`);
  const tooLarge = () =>
    new Refusal(
      'too_large',
      `The file is larger than ${megabytes(limitBytes)}`,
    );
  if (
    Number(request.headers['content-length']) >
    limitBytes + LIMITS.requestBytes
  ) {
    throw tooLarge();
  }
  try {
    const part = await request.file({
      limits: { fileSize: limitBytes, files: 1, fields: 10, fieldSize: 1_000 },
      throwFileSizeLimit: false,
    });
    if (part?.fieldname !== field) {
      part?.file.resume();
      throw missing();
    }
    // Refused at the limit, since the rest of the file may never end.
    const bytes = await Promise.race([
      part.toBuffer(),
      once(part.file, 'limit').then(() => null),
    ]);
    if (!bytes || part.file.truncated) {
      throw tooLarge();
    }
    return { name: part.filename ?? '', bytes };
  } catch (error) {
    // The parser reports a malformed or broken-off body with plain errors.
    throw error instanceof Refusal ? error : missing();
  }
}
