import { memoizeByIdentity } from './memoize';

export interface GraphNode {
  id: string;
  predecessorIds: readonly string[];
}

const indexSuccessorIds = memoizeByIdentity((nodes: readonly GraphNode[]) => {
  const successorIdsById = new Map(nodes.map((node) => [node.id, [] as string[]]));
  for (const node of nodes) {
    for (const predecessorId of node.predecessorIds) {
      successorIdsById.get(predecessorId)?.push(node.id);
    }
  }
  return successorIdsById;
});

/** Direct successors, in the order of `nodes`. */
export function getSuccessorIds(nodes: readonly GraphNode[], id: string): readonly string[] {
  return indexSuccessorIds(nodes).get(id) ?? [];
}

function collectReachableIds(id: string, getNeighborIds: (id: string) => readonly string[]) {
  const reachableIds = new Set(getNeighborIds(id));
  // A Set iterator also visits the entries added during iteration.
  for (const reachableId of reachableIds) {
    for (const neighborId of getNeighborIds(reachableId)) reachableIds.add(neighborId);
  }
  return reachableIds;
}

/** Direct and indirect successors. Linking any of them as a predecessor of `id` closes a cycle. */
export function getDescendantIds(nodes: readonly GraphNode[], id: string): Set<string> {
  return collectReachableIds(id, (nodeId) => getSuccessorIds(nodes, nodeId));
}

export function getAncestorIds(nodes: readonly GraphNode[], id: string): Set<string> {
  const predecessorIdsById = new Map(nodes.map((node) => [node.id, node.predecessorIds]));
  return collectReachableIds(id, (nodeId) => predecessorIdsById.get(nodeId) ?? []);
}

/** Kahn's algorithm. A node on or after a cycle, or with an unknown predecessor, is left out. */
export function sortTopologically<Node extends GraphNode>(nodes: readonly Node[]): Node[] {
  const entriesById = new Map(
    nodes.map((node) => [node.id, { node, unsortedCount: node.predecessorIds.length }]),
  );
  const successorIdsById = indexSuccessorIds(nodes);
  const sortedNodes = nodes.filter((node) => node.predecessorIds.length === 0);
  // An array iterator also visits the elements appended during iteration.
  for (const node of sortedNodes) {
    for (const successorId of successorIdsById.get(node.id) ?? []) {
      const entry = entriesById.get(successorId);
      if (entry && --entry.unsortedCount === 0) sortedNodes.push(entry.node);
    }
  }
  return sortedNodes;
}
