import fc from 'fast-check';
import {
  buildContext,
  buildProject,
  buildStep,
  buildSteps,
  MONDAY_0900,
  unwrapResult,
} from '../../../test/support/builders';
import { applyDraft } from '../drafts/applyDraft';
import { findInvariantViolation } from '../projects/invariants';
import { createReplyDraft } from './createReplyDraft';
import { parseReply } from './parseReply';
import { getPromptSteps } from './promptSteps';

function applyReply(project, steps, mode = 'replace') {
  const reply = parseReply(JSON.stringify({ message: 'Draft', steps }));
  const draft = createReplyDraft(reply?.steps ?? [], project.steps);
  if (!draft.ok) return draft;
  return applyDraft(project, draft.value, { mode, shouldAddMembers: true }, buildContext());
}

test('a step given by its id alone keeps every field', () => {
  const steps = buildSteps('a:3 b:2:a', { a: { notes: 'Keep', startedAt: MONDAY_0900 } });

  const project = unwrapResult(applyReply(buildProject({ steps }), [{ id: 'a' }, { id: 'b' }]));

  expect(project.steps).toEqual(steps);
});

test('a reply that keeps a step which has since been deleted is refused', () => {
  const result = createReplyDraft([{ id: 'a' }, { id: 'b' }], buildSteps('a:1'));

  expect(result.error).toContain('isn’t on the map');
});

test('a reply without ids links its steps by title', () => {
  const replySteps = [
    { title: 'Write', after: [] },
    { title: 'Review', after: ['Write'] },
  ];

  const [write, review] = unwrapResult(applyReply(buildProject(), replySteps)).steps;

  expect(review.predecessorIds).toEqual([write.id]);
});

test('an id in an old reply binds to the same step or to none after any edit of the map', () => {
  const stepLists = fc
    .uniqueArray(fc.uuid({ version: 4 }), {
      minLength: 2,
      maxLength: 12,
      selector: (id) => id.slice(-10),
    })
    .map((ids) => ids.map((id) => buildStep({ id })));
  const edits = stepLists.chain((steps) =>
    fc.tuple(fc.shuffledSubarray(steps), fc.shuffledSubarray(steps)),
  );
  fc.assert(
    fc.property(edits, ([sentSteps, currentSteps]) => {
      const replySteps = getPromptSteps(buildProject({ steps: sentSteps }), MONDAY_0900);
      const draft = unwrapResult(createReplyDraft(replySteps, currentSteps));

      expect(draft.steps.map(({ id }) => draft.storedStepIdsByDraftId.get(id))).toEqual(
        sentSteps.map((step) => (currentSteps.includes(step) ? step.id : undefined)),
      );
    }),
    { seed: 1 },
  );
});

test('an arbitrary reply is either refused or leaves a valid project', () => {
  const ids = fc.constantFrom('a', 'b', 'c', 'new-1', 'new-2', '', '__proto__', 1);
  const replyStep = fc.record(
    {
      id: ids,
      title: fc.constantFrom('Write', 'B', ' ', '검토 🙂'.repeat(30)),
      assignee: fc.option(fc.string()),
      estHours: fc.oneof(fc.double(), fc.string()),
      isDelay: fc.boolean(),
      after: fc.array(ids, { maxLength: 2 }),
    },
    { requiredKeys: ['id'] },
  );
  const project = buildProject({
    steps: buildSteps('a:1 b:1:a c:1:b', { a: { startedAt: MONDAY_0900 } }),
  });
  const modes = fc.constantFrom('replace', 'append');
  fc.assert(
    fc.property(fc.array(replyStep, { minLength: 1, maxLength: 4 }), modes, (steps, mode) => {
      const result = applyReply(project, steps, mode);
      fc.pre(result.ok);
      expect(findInvariantViolation(result.value)).toBeNull();
    }),
    { seed: 1 },
  );
});
