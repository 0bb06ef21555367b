import { NODE_HEIGHT } from './dimensions';
import type { FlowEdge, FlowNode } from './types';

const ARROW_LENGTH = 7;
const ARROW_HALF_WIDTH = 4.5;
const PORT_CORNER_INSET = 20;

/** Where an edge meets `node`: towards `neighborX`, so that the edges of one node fan out. */
function getPortX(node: FlowNode, neighborX: number): number {
  const centerX = node.x + node.width / 2;
  const maxOffset = node.width / 2 - PORT_CORNER_INSET;
  const offset = maxOffset * Math.tanh((neighborX - centerX) / (1.5 * node.width));
  return Math.round(centerX + offset);
}

function createCurve(fromX: number, fromY: number, toX: number, toY: number): string {
  const middleY = (fromY + toY) / 2;
  return `C${fromX} ${middleY} ${toX} ${middleY} ${toX} ${toY}`;
}

/** An edge that is vertical beside the nodes of each row, and curves only between rows. */
export function routeEdge(
  source: FlowNode,
  target: FlowNode,
  laneXs: readonly number[],
  rowGap: number,
): FlowEdge {
  const startX = getPortX(source, laneXs[0] ?? target.x + target.width / 2);
  const endX = getPortX(target, laneXs.at(-1) ?? source.x + source.width / 2);
  const startY = source.y + NODE_HEIGHT;
  const arrowBaseY = target.y - ARROW_LENGTH;

  let linePath = `M${startX} ${startY}`;
  let x = startX;
  let y = startY;
  for (const laneX of laneXs) {
    if (laneX !== x) linePath += `V${y}${createCurve(x, y, laneX, y + rowGap)}`;
    x = laneX;
    y += rowGap + NODE_HEIGHT;
  }
  linePath += `V${y}${createCurve(x, y, endX, arrowBaseY)}`;

  const left = Math.min(startX, endX, ...laneXs);
  const right = Math.max(startX, endX, ...laneXs);
  return {
    sourceId: source.id,
    targetId: target.id,
    linePath,
    arrowPath: `M${endX - ARROW_HALF_WIDTH} ${arrowBaseY}h${2 * ARROW_HALF_WIDTH}L${endX} ${target.y}Z`,
    bounds: { x: left, y: startY, width: right - left, height: target.y - startY },
  };
}
