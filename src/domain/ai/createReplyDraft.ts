import type { Draft, StepDraft } from '../drafts/types';
import type { Step } from '../model/project';
import { createFailure, createSuccess, type Result } from '../result';
import type { ReplyStep } from './parseReply';
import { getAliasesByStepId } from './promptSteps';

/** Binds a reply's ids to `storedSteps` as they are now, which may differ from when it arrived. */
export function createReplyDraft(
  replySteps: readonly ReplyStep[],
  storedSteps: readonly Step[],
): Result<Draft> {
  const aliasesByStepId = getAliasesByStepId(storedSteps);
  const storedStepIdsByDraftId = new Map([...aliasesByStepId].map(([id, alias]) => [alias, id]));
  const titlesByAlias = new Map(
    storedSteps.map(({ id, title }) => [aliasesByStepId.get(id), title]),
  );

  const steps: StepDraft[] = [];
  for (const step of replySteps) {
    const title = step.title ?? titlesByAlias.get(step.id);
    if (title === undefined) {
      return createFailure('This draft refers to a step that isn’t on the map. Ask for a new one.');
    }
    steps.push({ ...step, title });
  }
  return createSuccess({ steps, storedStepIdsByDraftId });
}
