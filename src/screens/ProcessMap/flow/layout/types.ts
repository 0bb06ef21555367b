/** In points at 100% zoom, from the top left corner of the diagram. */
export interface Rect {
  x: number;
  y: number;
  width: number;
  height: number;
}

export type Size = Pick<Rect, 'width' | 'height'>;

/** The horizontal arrangement of a graph whose nodes are in rows. */
export interface Arrangement {
  nodes: { id: string; rowIndex: number; centerX: number }[];
  /** `laneXs` holds the x at which the edge crosses each row between its two nodes. */
  edges: { sourceId: string; targetId: string; laneXs: number[] }[];
}

export interface FlowNode extends Rect {
  id: string;
}

export interface FlowEdge {
  sourceId: string;
  targetId: string;
  /** SVG path data. */
  linePath: string;
  arrowPath: string;
  bounds: Rect;
}

export interface FlowLayout extends Size {
  /** In reading order: by row, then from left to right. */
  nodes: FlowNode[];
  edges: FlowEdge[];
}
