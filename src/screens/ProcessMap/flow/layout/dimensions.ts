export const NODE_HEIGHT = 80;
export const COLUMN_GAP = 12;

const PHONE_CONTENT_WIDTH = 360;
const MAX_NODE_WIDTH = 216;

/** Three columns fill the width of a phone. More do not fit it at any legible width. */
export function getNodeWidth(columnCount: number): number {
  return columnCount <= 3 ? 112 : 136;
}

/** The factor that widens a narrow diagram towards the width of a phone, to fit longer titles. */
export function getStretchFactor(diagramWidth: number, nodeWidth: number): number {
  return Math.max(1, Math.min(PHONE_CONTENT_WIDTH / diagramWidth, MAX_NODE_WIDTH / nodeWidth));
}

/** A wide graph has long sideways edges, which need more height to stay apart. */
export function getRowGap(columnCount: number): number {
  return Math.min(96, Math.max(32, columnCount * 8));
}
