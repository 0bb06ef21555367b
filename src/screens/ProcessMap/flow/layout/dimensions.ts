export const NODE_HEIGHT = 80;
export const COLUMN_GAP = 12;

/** Up to three columns fill the width of a phone. More do not fit it at any legible width. */
export function getNodeWidth(columnCount: number): number {
  return [216, 164, 112][columnCount - 1] ?? 136;
}

/** A wide graph has long sideways edges, which need more height to stay apart. */
export function getRowGap(columnCount: number): number {
  return Math.min(96, Math.max(32, columnCount * 8));
}
