import type { Arrangement } from './types';

export function getHorizontalExtent({ nodes, edges }: Arrangement, nodeWidth: number) {
  let left = Infinity;
  let right = -Infinity;
  for (const { centerX } of nodes) {
    left = Math.min(left, centerX - nodeWidth / 2);
    right = Math.max(right, centerX + nodeWidth / 2);
  }
  for (const { laneXs } of edges) {
    left = Math.min(left, ...laneXs);
    right = Math.max(right, ...laneXs);
  }
  return { left, width: right - left };
}

/** The parts of the edges, each from one row to the next. */
function listSegments({ nodes, edges }: Arrangement) {
  const nodesById = new Map(nodes.map((node) => [node.id, node]));
  return edges.flatMap(({ sourceId, targetId, laneXs }) => {
    const source = nodesById.get(sourceId);
    const target = nodesById.get(targetId);
    if (!source || !target) return [];
    return [source.centerX, ...laneXs].map((fromX, index) => ({
      rowIndex: source.rowIndex + index,
      fromX,
      toX: laneXs[index] ?? target.centerX,
    }));
  });
}

/** Quadratic in the number of edges. */
export function countCrossings(arrangement: Arrangement): number {
  const segments = listSegments(arrangement);
  return segments.flatMap((first) =>
    segments.filter(
      (second) =>
        first.rowIndex === second.rowIndex && first.fromX < second.fromX && first.toX > second.toX,
    ),
  ).length;
}
