import { Graph, layout, type EdgeLabel, type GraphLabel, type NodeLabel } from '@dagrejs/dagre';
import type { GraphNode } from '../../../../domain/stepGraph';
import { assignLayers } from './assignLayers';
import { COLUMN_GAP, NODE_HEIGHT } from './dimensions';
import { countCrossings } from './measureArrangement';
import type { Arrangement } from './types';

const MAX_RETRIED_NODE_COUNT = 12;

function runDagre(steps: readonly GraphNode[], nodeWidth: number): Arrangement {
  const { depthsById } = assignLayers(steps);
  const graph = new Graph<GraphLabel, NodeLabel, EdgeLabel>().setGraph({
    nodesep: COLUMN_GAP,
    edgesep: COLUMN_GAP,
    ranker: 'tight-tree',
  });
  for (const { id } of steps) graph.setNode(id, { width: nodeWidth, height: NODE_HEIGHT });
  // Dagre puts the target of a later edge further left.
  for (const { id, predecessorIds } of [...steps].reverse()) {
    for (const predecessorId of predecessorIds) {
      // Fixes each step to the first row on which it can start, where dagre would let it sink.
      const minlen = (depthsById.get(id) ?? 0) - (depthsById.get(predecessorId) ?? 0);
      graph.setEdge(predecessorId, id, { minlen });
    }
  }

  layout(graph);

  const rowYs = [...new Set(steps.map(({ id }) => graph.node(id).y ?? 0))].sort((a, b) => a - b);
  return {
    nodes: steps.map(({ id }) => {
      const { x = 0, y = 0 } = graph.node(id);
      return { id, rowIndex: rowYs.indexOf(y), centerX: x };
    }),
    edges: graph.edges().map((edge) => {
      const bends = graph.edge(edge).points?.slice(1, -1) ?? [];
      const laneXs = bends.filter(({ y }) => rowYs.includes(y)).map(({ x }) => x);
      return { sourceId: edge.v, targetId: edge.w, laneXs };
    }),
  };
}

/**
 * Minimizes edge crossings and keeps chains straight. Dagre's result depends on the input order, so
 * a small graph, in which one crossing stands out, is retried in other orders.
 */
export function arrangeWithDagre(steps: readonly GraphNode[], nodeWidth: number): Arrangement {
  let best = runDagre(steps, nodeWidth);
  if (steps.length > MAX_RETRIED_NODE_COUNT) return best;
  for (let offset = 1; offset < steps.length && countCrossings(best) > 0; offset++) {
    const candidate = runDagre([...steps.slice(offset), ...steps.slice(0, offset)], nodeWidth);
    if (countCrossings(candidate) < countCrossings(best)) best = candidate;
  }
  return best;
}
