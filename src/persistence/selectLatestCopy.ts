import { createFailure, createSuccess, type Result } from '../domain/result';
import { parseEnvelope, type Envelope } from './envelope';
import { FORMAT_VERSION } from './migrations';

export type UnreadableCause = 'damaged' | 'newerVersion';

/**
 * The valid copy with the highest revision; the earlier of `copies` wins a tie.
 * `decode` throws for an invalid document.
 */
export function selectLatestCopy<Value>(
  copies: readonly string[],
  decode: (envelope: Envelope) => Value,
): Result<{ text: string; value: Value }, UnreadableCause> {
  const candidates = copies
    .filter((text, index) => copies.indexOf(text) === index)
    .flatMap((text) => {
      const envelope = parseEnvelope(text);
      return envelope ? { text, envelope } : [];
    })
    .sort((first, second) => second.envelope.revision - first.envelope.revision);

  for (const { text, envelope } of candidates) {
    if (envelope.formatVersion > FORMAT_VERSION) return createFailure('newerVersion');
    try {
      return createSuccess({ text, value: decode(envelope) });
    } catch {
      continue;
    }
  }
  return createFailure('damaged');
}
