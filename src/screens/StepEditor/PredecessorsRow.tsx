import { useMemo, useState } from 'react';
import { useNow } from '../../components/hooks/useSchedule';
import { StepAvatar } from '../../components/MemberAvatar';
import { toggleItem } from '../../domain/toggleItem';
import { formatDuration, formatNameList } from '../../domain/format/quantities';
import { getAssigneeLabel } from '../../domain/format/stepLabels';
import type { Project, Step } from '../../domain/model/project';
import { getPredecessorOptions } from '../../domain/steps/stepInput';
import { ListRow } from '../../ui/ListRow';
import { PickerSheet } from '../../ui/sheet/PickerSheet';

interface PredecessorsRowProps {
  project: Project;
  /** Null for a step that is being created. */
  step: Step | null;
  predecessorIds: string[];
  onChange: (predecessorIds: string[]) => void;
}

export function PredecessorsRow({ project, step, predecessorIds, onChange }: PredecessorsRowProps) {
  const now = useNow();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const options = useMemo(() => getPredecessorOptions(project, step, now), [project, step, now]);
  const selectedLabels = options
    .filter((option) => predecessorIds.includes(option.step.id))
    .map(({ label }) => label);
  const hasOptions = options.length > 0;

  return (
    <>
      <ListRow
        title="After"
        value={formatNameList(selectedLabels) || 'Project start'}
        hasChevron={hasOptions}
        onPress={hasOptions ? () => setIsPickerOpen(true) : undefined}
      />
      {isPickerOpen && (
        <PickerSheet
          title="Comes after"
          message="This step is ready once all the chosen steps are done."
          allowsMultiple
          options={options.map(({ step: candidate, label, disabledReason }) => ({
            key: candidate.id,
            title: label,
            subtitle:
              disabledReason ??
              `${getAssigneeLabel(project, candidate)} · ${formatDuration(candidate.estHours)}`,
            leading: <StepAvatar project={project} step={candidate} size="medium" />,
            // A choice that became invalid while the form was open can still be removed.
            isDisabled: disabledReason !== null && !predecessorIds.includes(candidate.id),
          }))}
          selectedKeys={predecessorIds}
          onSelect={(stepId) => onChange(toggleItem(predecessorIds, stepId))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
