import { Graph, layout, type EdgeLabel, type GraphLabel, type NodeLabel } from '@dagrejs/dagre';
import type { GraphNode } from '../../../../domain/stepGraph';
import { COLUMN_GAP, NODE_HEIGHT } from './dimensions';
import { countCrossings, getHorizontalExtent } from './measureArrangement';
import type { Arrangement } from './types';

/** The default ranker gives the shortest edges, and takes twice as long above this count. */
const MAX_OPTIMAL_RANKER_NODE_COUNT = 60;

/** Up to this count, four runs together take less than a tenth of a second. */
const MAX_MULTI_RUN_NODE_COUNT = 12;

function runDagre(
  steps: readonly GraphNode[],
  nodeWidth: number,
  ranker: GraphLabel['ranker'],
): Arrangement {
  const graph = new Graph<GraphLabel, NodeLabel, EdgeLabel>().setGraph({
    nodesep: COLUMN_GAP,
    edgesep: COLUMN_GAP,
    ranker,
  });
  for (const { id } of steps) graph.setNode(id, { width: nodeWidth, height: NODE_HEIGHT });
  for (const { id, predecessorIds } of steps) {
    for (const predecessorId of predecessorIds) graph.setEdge(predecessorId, id, {});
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
 * Minimizes edge crossings and keeps chains straight. The result depends on the ranker and the input
 * order, so a small graph, where one crossing stands out, gets the best of several runs.
 */
export function arrangeWithDagre(steps: readonly GraphNode[], nodeWidth: number): Arrangement {
  // Dagre places later siblings further left.
  const reversedSteps = [...steps].reverse();
  if (steps.length > MAX_MULTI_RUN_NODE_COUNT) {
    const isSmall = steps.length <= MAX_OPTIMAL_RANKER_NODE_COUNT;
    return runDagre(reversedSteps, nodeWidth, isSmall ? 'network-simplex' : 'tight-tree');
  }
  return [reversedSteps, steps]
    .flatMap((order) => [
      runDagre(order, nodeWidth, 'network-simplex'),
      runDagre(order, nodeWidth, 'tight-tree'),
    ])
    .reduce((best, candidate) => {
      const difference =
        countCrossings(candidate) - countCrossings(best) ||
        getHorizontalExtent(candidate, nodeWidth).width -
          getHorizontalExtent(best, nodeWidth).width;
      return difference < 0 ? candidate : best;
    });
}
