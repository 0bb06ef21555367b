import { sortTopologically, type GraphNode } from '../../../../domain/stepGraph';

/** Puts each step one layer below its deepest predecessor, and counts the layers that edges span. */
export function assignLayers(steps: readonly GraphNode[]) {
  const layers: GraphNode[][] = [];
  const depthsById = new Map<string, number>();
  let segmentCount = 0;
  for (const step of sortTopologically(steps)) {
    const predecessorDepths = step.predecessorIds.map((id) => depthsById.get(id) ?? 0);
    const depth = Math.max(-1, ...predecessorDepths) + 1;
    depthsById.set(step.id, depth);
    (layers[depth] ??= []).push(step);
    for (const predecessorDepth of predecessorDepths) segmentCount += depth - predecessorDepth;
  }
  return { layers, depthsById, segmentCount };
}
