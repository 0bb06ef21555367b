import fc from 'fast-check';
import { buildSteps } from '../../../../../test/support/builders';
import { doRectsIntersect } from '../camera';
import { arrangeWithDagre } from './arrangeWithDagre';
import { layOutFlow } from './layOutFlow';
import { countCrossings } from './measureArrangement';

function createGraphArbitrary(minLength, maxLength) {
  const offsets = fc.uniqueArray(fc.integer({ min: 1, max: 8 }), { maxLength: 3 });
  return fc.array(offsets, { minLength, maxLength }).map((offsetLists) =>
    offsetLists.map((predecessorOffsets, index) => ({
      id: `s${index}`,
      predecessorIds: predecessorOffsets
        .filter((offset) => offset <= index)
        .map((offset) => `s${index - offset}`),
    })),
  );
}

describe.each([
  ['a small graph', createGraphArbitrary(1, 16), 8],
  ['a graph of 500 steps', createGraphArbitrary(500, 500), 1],
])('%s', (_name, graphArbitrary, numRuns) => {
  function expectForAllLayouts(check) {
    const property = fc.property(graphArbitrary, (steps) => check(layOutFlow(steps), steps));
    fc.assert(property, { seed: 5, numRuns });
  }

  test('has one node a step and one edge a link', () => {
    expectForAllLayouts(
      ({ nodes, edges }, steps) =>
        nodes.length === steps.length &&
        edges.length === steps.flatMap((step) => step.predecessorIds).length,
    );
  });

  test('has no overlapping nodes', () => {
    expectForAllLayouts(({ nodes }) =>
      nodes.every((node, index) =>
        nodes.slice(index + 1).every((other) => !doRectsIntersect(node, other)),
      ),
    );
  });

  test('has only downward edges', () => {
    expectForAllLayouts(({ edges }) => edges.every(({ bounds }) => bounds.height > 0));
  });

  test('lies within its reported size', () => {
    expectForAllLayouts(({ nodes, edges, width, height }) =>
      [...nodes, ...edges.map(({ bounds }) => bounds)].every(
        (rect) => rect.x >= 0 && rect.x + rect.width <= width && rect.y + rect.height <= height,
      ),
    );
  });
});

test('a chain is one straight column', () => {
  const { nodes } = layOutFlow(buildSteps('a:1 b:1:a c:1:b'));

  expect(nodes.map(({ x }) => x)).toEqual([0, 0, 0]);
});

test('an edge that skips a row passes beside the node in that row', () => {
  const { nodes, edges } = layOutFlow(buildSteps('a:1 b:1:a c:1:a+b'));
  const [, skippedNode] = nodes;

  const { bounds } = edges.find((edge) => edge.sourceId === 'a' && edge.targetId === 'c');

  const overhangs = [
    skippedNode.x - bounds.x,
    bounds.x + bounds.width - (skippedNode.x + skippedNode.width),
  ];
  expect(Math.max(...overhangs)).toBeGreaterThan(0);
});

test('100 unlinked steps wrap into several rows', () => {
  const steps = Array.from({ length: 100 }, (_, index) => ({
    id: `s${index}`,
    predecessorIds: [],
  }));

  expect(layOutFlow(steps).width).toBeLessThan(2500);
});

test.each([
  ['a:1 b:1:a c:1:b d:1:a e:1:b f:1:c+d g:1:e+f', 0],
  ['a:1 b:1 c:1:a+b d:1:a+b', 1],
])('%s is arranged with its minimum of %d crossings', (notation, crossingCount) => {
  expect(countCrossings(arrangeWithDagre(buildSteps(notation), 112))).toBe(crossingCount);
});

test('a step without predecessors is on the first row, however late it is needed', () => {
  const { nodes } = layOutFlow(buildSteps('a:1 b:1:a c:1:b order:1 d:1:c+order'));

  expect(nodes.find(({ id }) => id === 'order').y).toBe(0);
});
