import { createFailure, createSuccess, type Result } from '../result';

/** Checks only that the key fits in an HTTP header: providers change prefixes and lengths. */
export function parseApiKey(text: string): Result<string> {
  const apiKey = text.trim();
  if (apiKey === '') return createFailure('Paste your API key.');
  if (/^[!-~]+$/.test(apiKey)) return createSuccess(apiKey);
  return createFailure('A key has no spaces or accented letters. Copy it again and paste it here.');
}

/** Blank text selects the default model, which is null. */
export function parseModelId(text: string): Result<string | null> {
  const modelId = text.trim();
  if (modelId === '') return createSuccess(null);
  if (/^[\w./-]{1,100}$/.test(modelId)) return createSuccess(modelId);
  return createFailure('Enter the model’s ID, without spaces, or leave this empty.');
}
