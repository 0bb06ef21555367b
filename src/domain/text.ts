import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

/** Whether `text` has more than `maxLength` grapheme clusters. */
export function exceedsLength(text: string, maxLength: number): boolean {
  return text.length > maxLength && countGraphemes(text) > maxLength;
}

/** The first `maxLength` grapheme clusters of `text`. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  const graphemes: string[] = [];
  for (const grapheme of splitGraphemes(text)) {
    if (graphemes.length === maxLength) break;
    graphemes.push(grapheme);
  }
  return graphemes.join('');
}

export function collapseWhitespace(text: string): string {
  return text.trim().replace(/\s+/g, ' ');
}

/** The key under which two names or titles count as the same. */
export function getNameKey(name: string): string {
  return collapseWhitespace(name).normalize('NFC').toLowerCase();
}

/** A message for the user when `text` is over `maxLength`. */
export function getLengthError(text: string, maxLength: number): string | undefined {
  if (!exceedsLength(text, maxLength)) return undefined;
  return `Use ${maxLength} characters or fewer. This has ${countGraphemes(text)}.`;
}
