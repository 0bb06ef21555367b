import {
  buildContext,
  buildProject,
  buildSteps,
  unwrapResult,
} from '../../../test/support/builders';
import { runSteps } from '../../../test/support/stepActions';
import { canRelinkChain, findOrderConflict, moveStep, relinkChain } from './stepOrder';

const chain = buildProject({ steps: buildSteps('a:1 b:1:a c:1:b') });

function getLinks(project) {
  return project.steps.map(({ id, predecessorIds }) => [id, ...predecessorIds].join(':'));
}

describe('moveStep', () => {
  test.each([
    ['c', 0, ['c:b', 'a', 'b:a']],
    ['a', 1, ['b:a', 'a', 'c:b']],
    ['a', 9, ['b:a', 'c:b', 'a']],
    ['b', -1, ['b:a', 'a', 'c:b']],
  ])('moves %s to index %d and changes no link', (stepId, toIndex, expectedLinks) => {
    expect(getLinks(moveStep(chain, stepId, toIndex).value)).toEqual(expectedLinks);
  });

  test('returns the same project when the index is unchanged', () => {
    expect(moveStep(chain, 'b', 1).value).toBe(chain);
  });
});

describe('findOrderConflict', () => {
  const reorderedChain = unwrapResult(moveStep(chain, 'c', 1));

  test.each(['b', 'c'])('finds the out-of-order link from its end %s', (stepId) => {
    expect(findOrderConflict(reorderedChain, stepId)).toMatchObject({
      step: { id: 'c' },
      predecessor: { id: 'b' },
    });
  });

  test('ignores links between other steps', () => {
    expect(findOrderConflict(reorderedChain, 'a')).toBeNull();
  });
});

describe('relinkChain', () => {
  test('links the steps in map order', () => {
    const reorderedChain = unwrapResult(moveStep(chain, 'c', 0));

    expect(getLinks(relinkChain(reorderedChain, buildContext()).value)).toEqual([
      'c',
      'a:c',
      'b:a',
    ]);
  });

  test.each([
    ['a fork', buildProject({ steps: buildSteps('a:1 b:1:a c:1:a') })],
    ['a join', buildProject({ steps: buildSteps('a:1 b:1 c:1:a+b') })],
    ['two chains', buildProject({ steps: buildSteps('a:1 b:1:a c:1') })],
    ['started work', runSteps(chain, 'a 09:00')],
  ])('is refused for a map with %s', (_name, project) => {
    expect(canRelinkChain(project)).toBe(false);
    expect(relinkChain(project, buildContext()).ok).toBe(false);
  });
});
