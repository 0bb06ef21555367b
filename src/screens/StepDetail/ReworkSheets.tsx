import { useState } from 'react';
import { useProjectUpdate, useUndoToast } from '../../components/hooks/useProjectUpdate';
import { StepAvatar } from '../../components/MemberAvatar';
import { useAppNavigation } from '../../components/navigation/routes';
import { formatNameList } from '../../domain/format/quantities';
import { getAssigneeLabel } from '../../domain/format/stepLabels';
import { findMember } from '../../domain/model/lookups';
import type { Project, Step } from '../../domain/model/project';
import { getReworkSteps, requestRework, validateReworkReason } from '../../domain/steps/rework';
import { PickerSheet } from '../../ui/sheet/PickerSheet';
import { TextPromptSheet } from '../../ui/sheet/TextPromptSheet';

interface ReworkSheetsProps {
  project: Project;
  senderId: string;
  targets: Step[];
  onClose: () => void;
}

/** Asks which step the work goes back to, unless there is only one, and then why. */
export function ReworkSheets({ project, senderId, targets, onClose }: ReworkSheetsProps) {
  const navigation = useAppNavigation();
  const applyUpdate = useProjectUpdate(project.id);
  const showUndoToast = useUndoToast();
  const [target, setTarget] = useState(targets.length === 1 ? targets[0] : undefined);

  if (!target) {
    return (
      <PickerSheet
        title="Send back to"
        options={targets.map((step) => ({
          key: step.id,
          title: step.title,
          subtitle: `Step ${project.steps.indexOf(step) + 1} · ${getAssigneeLabel(project, step)}`,
          leading: <StepAvatar project={project} step={step} size="medium" />,
        }))}
        selectedKeys={[]}
        staysOpen
        onSelect={(key) => setTarget(targets.find(({ id }) => id === key))}
        onClose={onClose}
      />
    );
  }

  const submitReason = (reason: string) => {
    const validReason = validateReworkReason(reason);
    if (!validReason.ok) return validReason.error;
    const change = applyUpdate(
      (current, context) =>
        requestRework(current, { senderId, targetId: target.id, reason }, context),
      { type: 'reworkRequested', stepId: target.id },
    );
    if (!change) return undefined;
    const name = findMember(project, target.assigneeId)?.name;
    showUndoToast(change, {
      message: `Sent back${name ? ` to ${name}` : ''}: ${target.title}`,
      leading: <StepAvatar project={project} step={target} size="medium" />,
    });
    navigation.goBack();
    return undefined;
  };

  const resetTitles = getReworkSteps(project, senderId, target.id).map(({ title }) => title);
  return (
    <TextPromptSheet
      title={`Send back to ${target.title}`}
      message={`${formatNameList(resetTitles, 4)} will start over. Finished attempts stay in History.`}
      label="What needs to change?"
      isMultiline
      submitLabel="Send back"
      onSubmit={submitReason}
      onClose={onClose}
    />
  );
}
