import { z } from 'zod';

import { ContentError, type ContentErrorCode } from '@/lib/errors';
import { CONTENT_LIMITS, MEGABYTE } from '@/lib/limits';
import { manifestSchema, type Manifest } from '@/lib/schema';

const LIMITED = { manifest: 'manifest', zip: 'download', unpacked: 'unpacked data' } as const;

export const tooLarge = (limit: keyof typeof CONTENT_LIMITS) =>
  new ContentError('tooLarge', {
    detail: `The ${LIMITED[limit]} is over ${CONTENT_LIMITS[limit] / MEGABYTE} MB.`,
  });

export function parseJson(text: string, code: ContentErrorCode): unknown {
  try {
    // Trimming also drops a byte order mark.
    return JSON.parse(text.trimStart());
  } catch (cause) {
    throw new ContentError(code, { detail: 'It is not valid JSON.', cause });
  }
}

/** The value as the schema reads it, or an error that names the first wrong field below `path`. */
export function check<Schema extends z.ZodType>(
  schema: Schema,
  value: unknown,
  code: ContentErrorCode,
  ...path: PropertyKey[]
): z.output<Schema> {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const [detail] = result.error.issues.map((issue) => {
    const field = z.core.toDotPath([...path, ...issue.path]);
    return `(${field && `${field}: `}${issue.message})`;
  });
  throw new ContentError(code, { detail, cause: result.error });
}

export const parseManifest = (text: string): Manifest =>
  check(manifestSchema, parseJson(text, 'badManifest'), 'badManifest');
