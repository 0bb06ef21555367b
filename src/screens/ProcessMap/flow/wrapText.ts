import { splitGraphemes } from 'unicode-segmenter/grapheme';

const ELLIPSIS = '…';

/** Advance widths in em of a semibold system font, rounded up. The first match applies. */
const GLYPH_WIDTHS: [RegExp, number][] = [
  [/^[ iljI.,:;'’!|]/, 0.29],
  [/^[ftr()/1-]/, 0.42],
  [/^[mwMW@%&…]/, 0.92],
  [/^[A-Z]/, 0.7],
  [/^[ -\u024f]/, 0.6], // other Latin
  [/^[\u0250-\u10ff\u1e00-\u206f]/, 0.68], // other alphabets, punctuation
  [/^[\u1100-\u11ff\u2e80-\ud7ff\uf900-\uffef]/, 1], // Hangul, CJK
];
const EMOJI_WIDTH = 1.35;

/** SVG text has no line breaking and no synchronous measurement, so its width is estimated. */
export function estimateTextWidth(text: string, fontSize: number): number {
  let emWidth = 0;
  for (const grapheme of splitGraphemes(text)) {
    emWidth += GLYPH_WIDTHS.find(([pattern]) => pattern.test(grapheme))?.[1] ?? EMOJI_WIDTH;
  }
  return emWidth * fontSize;
}

/** The longest prefix of `text` that fits, and at least one grapheme cluster. */
function getFittingPrefix(text: string, fontSize: number, maxWidth: number): string {
  let prefix = '';
  let width = 0;
  for (const grapheme of splitGraphemes(text)) {
    width += estimateTextWidth(grapheme, fontSize);
    if (width > maxWidth && prefix !== '') break;
    prefix += grapheme;
  }
  return prefix;
}

/** Breaks after spaces and hyphens, or inside a word that is too long. An ellipsis marks a cut. */
export function wrapText(
  text: string,
  fontSize: number,
  maxWidth: number,
  maxLineCount: number,
): string[] {
  const lines: string[] = [];
  let rest = text.trim();
  while (rest !== '') {
    const prefix = getFittingPrefix(rest, fontSize, maxWidth);
    if (prefix === rest) return [...lines, rest];
    if (lines.length === maxLineCount - 1) {
      const lastWidth = maxWidth - estimateTextWidth(ELLIPSIS, fontSize);
      return [...lines, getFittingPrefix(rest, fontSize, lastWidth).trimEnd() + ELLIPSIS];
    }
    const breakIndex = Math.max(rest.lastIndexOf(' ', prefix.length), prefix.lastIndexOf('-') + 1);
    const line = breakIndex > 0 ? rest.slice(0, breakIndex) : prefix;
    lines.push(line);
    rest = rest.slice(line.length).trimStart();
  }
  return lines;
}
