import { z } from 'zod';
import { invalidField } from '@lotlight/domain/errors';

/** A page as PostgreSQL wrote it: its items' JSON, and where the next one starts. */
export interface PageRow {
  items: string | null;
  position: string | null;
}

export function pageJson({ items, position }: PageRow) {
  const cursor = position && `"${Buffer.from(position).toString('base64url')}"`;
  return `{"items":[${items ?? ''}],"nextCursor":${cursor}}`;
}

/** A timestamp in a position. */
export const instantSchema = z.iso.datetime({ precision: 3 }).regex(/^[12]/);

/** The JSON `position` that an earlier page gave out. */
export function readCursor<T>(schema: z.ZodType<T>, cursor: string): T {
  try {
    return schema.parse(
      JSON.parse(Buffer.from(cursor, 'base64url').toString()),
    );
  } catch {
    throw invalidField('cursor', 'Use the cursor that the previous page gave');
  }
}
