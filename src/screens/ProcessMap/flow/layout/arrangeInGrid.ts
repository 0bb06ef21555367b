import type { GraphNode } from '../../../../domain/stepGraph';
import { COLUMN_GAP } from './dimensions';
import type { Arrangement } from './types';

/** A longer layer wraps, so that a wide fan-out does not become one endless row. */
const MAX_COLUMN_COUNT = 15;

/**
 * A linear-time arrangement for graphs that are too large for dagre. Nodes sit on a grid, sorted by
 * the mean position of their predecessors, and long edges run in the gaps between its columns.
 */
export function arrangeInGrid(layers: readonly GraphNode[][], nodeWidth: number): Arrangement {
  const columnPitch = nodeWidth + 2 * COLUMN_GAP;
  const nodesById = new Map<string, Arrangement['nodes'][number]>();
  const edges: Arrangement['edges'] = [];
  let rowIndex = 0;

  function getSources(step: GraphNode) {
    return step.predecessorIds.flatMap((id) => nodesById.get(id) ?? []);
  }

  function getMeanSourceX(step: GraphNode): number {
    const sources = getSources(step);
    return sources.reduce((sum, { centerX }) => sum + centerX, 0) / Math.max(1, sources.length);
  }

  function addNode(step: GraphNode, centerX: number): void {
    nodesById.set(step.id, { id: step.id, rowIndex, centerX });
    for (const source of getSources(step)) {
      const laneX = source.centerX + (source.centerX > centerX ? -columnPitch : columnPitch) / 2;
      const laneXs = new Array<number>(rowIndex - source.rowIndex - 1).fill(laneX);
      edges.push({ sourceId: source.id, targetId: step.id, laneXs });
    }
  }

  for (const layer of layers) {
    const sortedSteps = layer
      .map((step) => ({ step, meanX: getMeanSourceX(step) }))
      .sort((left, right) => left.meanX - right.meanX);
    for (let offset = 0; offset < sortedSteps.length; offset += MAX_COLUMN_COUNT) {
      const row = sortedSteps.slice(offset, offset + MAX_COLUMN_COUNT);
      const firstColumn = -Math.floor((row.length - 1) / 2);
      row.forEach(({ step }, index) => addNode(step, (firstColumn + index) * columnPitch));
      rowIndex++;
    }
  }
  return { nodes: [...nodesById.values()], edges };
}
