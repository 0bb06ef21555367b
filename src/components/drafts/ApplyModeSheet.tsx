import ListPlus from 'lucide-react-native/icons/list-plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { describePlanEffect } from '../../domain/drafts/describePlan';
import { planDraft, type DraftPlan } from '../../domain/drafts/planDraft';
import { isRevision } from '../../domain/drafts/previewDraft';
import type { ApplyMode, Draft } from '../../domain/drafts/types';
import type { Project } from '../../domain/model/project';
import { ActionSheet, type SheetAction } from '../../ui/sheet/ActionSheet';
import { useNow } from '../hooks/useSchedule';

const MODE_OPTIONS = {
  append: { label: 'Append', icon: ListPlus },
  replace: { label: 'Replace', icon: RefreshCw },
};

interface ApplyModeSheetProps {
  project: Project;
  draft: Draft;
  onSelect: (plan: DraftPlan) => void;
  onClose: () => void;
}

/** Each choice says what it would do, or why it is refused. */
export function ApplyModeSheet({ project, draft, onSelect, onClose }: ApplyModeSheetProps) {
  const now = useNow();
  const revisesMap = isRevision(project, draft);
  const modes: ApplyMode[] = revisesMap ? ['replace', 'append'] : ['append', 'replace'];

  function createAction(mode: ApplyMode): SheetAction {
    const plan = planDraft(project, draft, mode, now);
    return {
      ...MODE_OPTIONS[mode],
      description: plan.ok ? describePlanEffect(project, plan.value) : plan.error,
      isDisabled: !plan.ok,
      onPress: () => plan.ok && onSelect(plan.value),
    };
  }

  return (
    <ActionSheet
      title="The map already has steps"
      message={revisesMap ? 'Steps that stay keep their progress, comments and files.' : undefined}
      actions={modes.map(createAction)}
      onClose={onClose}
    />
  );
}
