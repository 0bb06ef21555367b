import type { GraphNode } from '../../../../domain/stepGraph';
import { arrangeInGrid } from './arrangeInGrid';
import { arrangeWithDagre } from './arrangeWithDagre';
import { assignLayers } from './assignLayers';
import { getNodeWidth, getRowGap, getStretchFactor, NODE_HEIGHT } from './dimensions';
import { getHorizontalExtent } from './measureArrangement';
import { routeEdge } from './routeEdge';
import type { Arrangement, FlowLayout } from './types';

/** Dagre's time grows faster than these: up to them it blocks for about half a second, once. */
const MAX_DAGRE_NODE_COUNT = 150;
const MAX_DAGRE_SEGMENT_COUNT = 600;
/** Dagre does not wrap a layer. */
const MAX_DAGRE_COLUMN_COUNT = 30;

function createLayout(arrangement: Arrangement, nodeWidth: number, rowGap: number): FlowLayout {
  const { left, width } = getHorizontalExtent(arrangement, nodeWidth);
  const stretchFactor = getStretchFactor(width, nodeWidth);
  const convertX = (x: number) => Math.floor((x - left) * stretchFactor);

  const nodes = arrangement.nodes
    .map(({ id, rowIndex, centerX }) => ({
      id,
      x: convertX(centerX - nodeWidth / 2),
      y: rowIndex * (NODE_HEIGHT + rowGap),
      width: Math.floor(nodeWidth * stretchFactor),
      height: NODE_HEIGHT,
    }))
    .sort((first, second) => first.y - second.y || first.x - second.x);
  const nodesById = new Map(nodes.map((node) => [node.id, node]));
  const edges = arrangement.edges.flatMap(({ sourceId, targetId, laneXs }) => {
    const source = nodesById.get(sourceId);
    const target = nodesById.get(targetId);
    return source && target ? routeEdge(source, target, laneXs.map(convertX), rowGap) : [];
  });
  return {
    nodes,
    edges,
    width: Math.ceil(width * stretchFactor),
    height: (nodes.at(-1)?.y ?? 0) + NODE_HEIGHT,
  };
}

/** A top-to-bottom layout of `steps`, which must not be empty. */
export function layOutFlow(steps: readonly GraphNode[]): FlowLayout {
  const { layers, segmentCount } = assignLayers(steps);
  const columnCount = Math.max(...layers.map((layer) => layer.length));
  const nodeWidth = getNodeWidth(columnCount);
  const fitsDagre =
    steps.length <= MAX_DAGRE_NODE_COUNT &&
    segmentCount <= MAX_DAGRE_SEGMENT_COUNT &&
    columnCount <= MAX_DAGRE_COLUMN_COUNT;
  const arrangement = fitsDagre
    ? arrangeWithDagre(steps, nodeWidth)
    : arrangeInGrid(layers, nodeWidth);
  return createLayout(arrangement, nodeWidth, getRowGap(columnCount));
}
