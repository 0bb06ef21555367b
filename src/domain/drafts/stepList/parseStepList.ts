import { formatBytes } from '../../format/quantities';
import { MAX_STEP_LIST_BYTES } from '../../limits';
import { createFailure, type Result } from '../../result';
import type { Draft } from '../types';
import { findHeader } from './findHeader';
import { parsePlainLines } from './parsePlainLines';
import { parseTable } from './parseTable';

export const STEP_LIST_SIZE_ERROR = `A step list can be up to ${formatBytes(MAX_STEP_LIST_BYTES)}. This one is larger.`;
export const STEP_LIST_ENCODING_ERROR =
  'This is not UTF-8 text. In your spreadsheet, save it as “CSV UTF-8”, or copy the cells and paste them.';

/** Byte-order marks and zero-width spaces. */
const INVISIBLE_CHARACTERS = /[\uFEFF\u200B]/g;
const CODE_FENCE = /^```\w*$/gm;

function exceedsSizeLimit(text: string): boolean {
  // A UTF-16 code unit takes at least one UTF-8 byte, so long text need not be encoded.
  return (
    text.length > MAX_STEP_LIST_BYTES || new TextEncoder().encode(text).length > MAX_STEP_LIST_BYTES
  );
}

/** Parses plain lines, or a delimited table with a header. `planDraft` validates the result. */
export function parseStepList(text: string): Result<Draft> {
  if (exceedsSizeLimit(text)) return createFailure(STEP_LIST_SIZE_ERROR);
  // A UTF-8 decoder leaves these in a workbook and in text of another encoding.
  if (text.includes('\0') || text.includes('\uFFFD'))
    return createFailure(STEP_LIST_ENCODING_ERROR);

  const lines = text
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(CODE_FENCE, '')
    .split(/\r{0,2}\n|[\r\u2028\u2029]/);
  const header = findHeader(lines);
  return header ? parseTable(lines, header) : parsePlainLines(lines);
}
