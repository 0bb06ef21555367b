const BULLET = String.raw`[•◦▪▫‣⁃●○■□·☐☑☒✓✔]\s*|[-*+–—](?:\s+|$)|-(?![\d-])`;
const NUMBERING = String.raw`(?:\(?\d{1,3}(?:\.\d{1,3})*[.):]|\(?[a-z]\))(?:\s+|$)|\d{1,3}[.)](?!\d)`;
const STEP_PREFIX = String.raw`step \d{1,3} ?[.):–—-]\s*`;
const CHECKBOX = String.raw`\[[ x]?\]\s*`;
const LIST_MARKER = new RegExp(`^(?:${BULLET}|${NUMBERING}|${STEP_PREFIX})?(?:${CHECKBOX})?`, 'i');

/** `line` without its indentation, bullet, number or checkbox. */
export function removeListMarker(line: string): string {
  return line.trim().replace(LIST_MARKER, '');
}

export function hasListMarker(line: string): boolean {
  return removeListMarker(line) !== line.trim();
}
