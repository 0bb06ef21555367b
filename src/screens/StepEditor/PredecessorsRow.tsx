import { useMemo, useState } from 'react';
import { useNow } from '../../components/hooks/useSchedule';
import { StepAvatar } from '../../components/MemberAvatar';
import { formatNameList } from '../../domain/format/quantities';
import { formatEstimate, getAssigneeLabel } from '../../domain/format/stepLabels';
import type { Project, Step } from '../../domain/model/project';
import { getPredecessorOptions, type PredecessorOption } from '../../domain/steps/stepInput';
import { toggleItem } from '../../domain/collections';
import { ListRow } from '../../ui/ListRow';
import { PickerSheet } from '../../ui/sheet/PickerSheet';

/** A longer list scrolls, so it shows the chosen steps first. */
const MAX_MAP_ORDER_OPTION_COUNT = 8;

interface PredecessorsRowProps {
  project: Project;
  /** Null for a step that is being created. */
  step: Step | null;
  predecessorIds: string[];
  onChange: (predecessorIds: string[]) => void;
}

export function PredecessorsRow({ project, step, predecessorIds, onChange }: PredecessorsRowProps) {
  const now = useNow();
  // Ordered once on opening, so that no row moves under the finger.
  const [pickerOptions, setPickerOptions] = useState<PredecessorOption[]>();
  const options = useMemo(() => getPredecessorOptions(project, step, now), [project, step, now]);
  const isSelected = (option: PredecessorOption) => predecessorIds.includes(option.step.id);
  const selectedOptions = options.filter(isSelected);
  const selectedLabels = selectedOptions.map(({ label }) => label);
  const hasOptions = options.length > 0;

  function openPicker() {
    setPickerOptions(
      options.length > MAX_MAP_ORDER_OPTION_COUNT
        ? [...selectedOptions, ...options.filter((option) => !isSelected(option))]
        : options,
    );
  }

  return (
    <>
      <ListRow
        title="After"
        value={formatNameList(selectedLabels, 2) || 'Project start'}
        hasChevron={hasOptions}
        onPress={hasOptions ? openPicker : undefined}
      />
      {pickerOptions && (
        <PickerSheet
          title="Comes after"
          message="It can start once the chosen steps are done."
          allowsMultiple
          options={pickerOptions.map(({ step: candidate, label, disabledReason }) => ({
            key: candidate.id,
            title: label,
            subtitle:
              disabledReason ??
              `${getAssigneeLabel(project, candidate)} · ${formatEstimate(candidate)}`,
            leading: <StepAvatar project={project} step={candidate} size="medium" />,
            // A choice that became invalid while the form was open can still be removed.
            isDisabled: disabledReason !== null && !predecessorIds.includes(candidate.id),
          }))}
          selectedKeys={predecessorIds}
          onSelect={(stepId) => onChange(toggleItem(predecessorIds, stepId))}
          onClose={() => setPickerOptions(undefined)}
        />
      )}
    </>
  );
}
