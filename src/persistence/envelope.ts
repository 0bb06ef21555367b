import * as z from 'zod/mini';
import type { Project } from '../domain/model/project';
import { FORMAT_VERSION } from './migrations';

const envelopeSchema = z.object({
  formatVersion: z.int(),
  /** Rises with each write of the key. */
  revision: z.int(),
  /** Null in the tombstone of a deleted project. */
  data: z.unknown(),
});

/** The JSON value of a storage key. */
export type Envelope = z.infer<typeof envelopeSchema>;

/** Null when `text` is not an envelope. */
export function parseEnvelope(text: string): Envelope | null {
  try {
    return envelopeSchema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

/** The envelope of `data` with a revision above that of all `previousCopies`. */
export function serializeNextRevision(data: unknown, previousCopies: readonly string[]): string {
  const revisions = [...new Set(previousCopies)].map((text) => parseEnvelope(text)?.revision ?? 0);
  const revision = Math.max(0, ...revisions) + 1;
  return JSON.stringify({ formatVersion: FORMAT_VERSION, revision, data } satisfies Envelope);
}

/** The name goes first, where `findProjectName` can still read it in a damaged document. */
export function serializeProject(
  { name, ...fields }: Project,
  previousCopies: readonly string[],
): string {
  return serializeNextRevision({ name, ...fields }, previousCopies);
}

/** Searches the raw text of `copies`, which may not be JSON. */
export function findProjectName(copies: readonly string[]): string | null {
  const match = /"data":\{"name":"((?:[^"\\\n]|\\["\\])+)"/.exec(copies.join('\n'));
  return match?.[1]?.replace(/\\(.)/g, '$1') ?? null;
}
