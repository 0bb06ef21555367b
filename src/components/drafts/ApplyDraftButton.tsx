import { useState } from 'react';
import { applyDraft } from '../../domain/drafts/applyDraft';
import { describeAppliedPlan, describeRemovedWork } from '../../domain/drafts/describePlan';
import { planDraft, type DraftPlan } from '../../domain/drafts/planDraft';
import type { Draft } from '../../domain/drafts/types';
import type { Project } from '../../domain/model/project';
import type { ProjectUpdater } from '../../store/projectThunks';
import { Button } from '../../ui/Button';
import { useConfirm } from '../../ui/sheet/ConfirmProvider';
import { useToast } from '../../ui/toast/useToast';
import { useProjectUpdate, useUndoToast } from '../hooks/useProjectUpdate';
import { useServices } from '../hooks/useServices';
import { ApplyModeSheet } from './ApplyModeSheet';
import { NewMembersSheet } from './NewMembersSheet';

interface ApplyDraftButtonProps {
  project: Project;
  draft: Draft;
  /** Runs on the applied project within the same change, so that Undo reverts both. */
  afterApply?: ProjectUpdater;
  onApplied?: () => void;
}

type Prompt = { type: 'mode' } | { type: 'members'; plan: DraftPlan };

/** Asks only what applies: Replace or Append, removing started work, and adding members. */
export function ApplyDraftButton({ project, draft, afterApply, onApplied }: ApplyDraftButtonProps) {
  const { clock } = useServices();
  const applyUpdate = useProjectUpdate(project.id);
  const showToast = useToast();
  const showUndoToast = useUndoToast();
  const requestConfirmation = useConfirm();
  const [prompt, setPrompt] = useState<Prompt | null>(null);

  function applyPlan(plan: DraftPlan, shouldAddMembers: boolean) {
    setPrompt(null);
    const change = applyUpdate((current, context) => {
      const result = applyDraft(current, draft, { mode: plan.mode, shouldAddMembers }, context);
      return result.ok && afterApply ? afterApply(result.value, context) : result;
    });
    if (!change) return;
    showUndoToast(change, { message: describeAppliedPlan(plan) });
    onApplied?.();
  }

  async function confirmPlan(plan: DraftPlan) {
    const message = describeRemovedWork(project, plan);
    const isConfirmed =
      message === null ||
      (await requestConfirmation({
        title: 'Remove started work?',
        message,
        confirmLabel: 'Remove and replace',
        isDestructive: true,
      }));
    if (!isConfirmed) return;
    if (plan.newMemberNames.length > 0) setPrompt({ type: 'members', plan });
    else applyPlan(plan, false);
  }

  function startApplying() {
    if (project.steps.length > 0) return setPrompt({ type: 'mode' });
    // On an empty map, Replace and Append give the same result.
    const plan = planDraft(project, draft, 'replace', clock.getNow());
    if (plan.ok) void confirmPlan(plan.value);
    else showToast({ message: plan.error, tone: 'error' });
  }

  return (
    <>
      <Button label="Apply to map" onPress={startApplying} />
      {prompt?.type === 'mode' && (
        <ApplyModeSheet
          project={project}
          draft={draft}
          onSelect={confirmPlan}
          onClose={() => setPrompt(null)}
        />
      )}
      {prompt?.type === 'members' && (
        <NewMembersSheet
          names={prompt.plan.newMemberNames}
          onAnswer={(shouldAddMembers) => applyPlan(prompt.plan, shouldAddMembers)}
          onClose={() => setPrompt(null)}
        />
      )}
    </>
  );
}
