import { STEP_LIMIT_MESSAGE } from '../limits';
import { collapseWhitespace, truncateText } from '../text';
import type { StepDraft } from './types';

const MAX_QUOTE_LENGTH = 40;

/** `text` in quotation marks, shortened to fit inside a message. */
export function quoteText(text: string): string {
  const singleLine = collapseWhitespace(text);
  const excerpt = truncateText(singleLine, MAX_QUOTE_LENGTH);
  return `“${excerpt}${excerpt === singleLine ? '' : '…'}”`;
}

/** "Row 4, “Paint”" for a step list, and "Step 3, “Paint”" for a draft with no source rows. */
export function formatRowLabel({ title, sourceRow }: StepDraft, index = 0): string {
  const position = sourceRow === undefined ? `Step ${index + 1}` : `Row ${sourceRow}`;
  return title.trim() === '' ? position : `${position}, ${quoteText(title)}`;
}

export function formatStepLimitError(stepCount: number): string {
  return `${STEP_LIMIT_MESSAGE} This would make ${stepCount}.`;
}
