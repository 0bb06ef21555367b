import UsersRound from 'lucide-react-native/icons/users-round';
import { useMemo, useState } from 'react';
import { MemberAvatar } from '../../components/MemberAvatar';
import { formatCount } from '../../domain/format/quantities';
import type { HistoryFilter } from '../../domain/history/historyEntries';
import { listRecordAssignees } from '../../domain/history/recordAssignees';
import { getRecordedProjects } from '../../domain/history/recordSummary';
import type { Project } from '../../domain/model/project';
import { Chip, ChipScroller } from '../../ui/Chip';
import { PickerSheet } from '../../ui/sheet/PickerSheet';

/** No project id or name key is empty. */
const UNFILTERED_KEY = '';

interface FilterChipsProps {
  projects: readonly Project[];
  filter: HistoryFilter;
  onChangeFilter: (filter: HistoryFilter) => void;
}

export function FilterChips({ projects, filter, onChangeFilter }: FilterChipsProps) {
  const [openPicker, setOpenPicker] = useState<'project' | 'member' | null>(null);
  const closePicker = () => setOpenPicker(null);
  const project = projects.find(({ id }) => id === filter.projectId);

  // Listing the assignees reads every record, so it waits until it is needed.
  const needsAssignees = openPicker === 'member' || filter.assigneeNameKey !== null;
  const assignees = useMemo(
    () => (needsAssignees ? listRecordAssignees(projects) : []),
    [needsAssignees, projects],
  );
  const assignee = assignees.find(({ nameKey }) => nameKey === filter.assigneeNameKey);
  const projectAssignees = project && openPicker === 'member' && listRecordAssignees([project]);

  return (
    <>
      <ChipScroller>
        <Chip
          label={project?.name ?? 'All projects'}
          accessibilityHint="Filters by project"
          hasMenu
          isSelected={filter.projectId !== null}
          onPress={() => setOpenPicker('project')}
        />
        <Chip
          label={assignee?.name ?? 'Everyone'}
          accessibilityHint="Filters by member"
          hasMenu
          isSelected={filter.assigneeNameKey !== null}
          onPress={() => setOpenPicker('member')}
        />
      </ChipScroller>
      {openPicker === 'project' && (
        <PickerSheet
          title="Project"
          options={[
            { key: UNFILTERED_KEY, title: 'All projects' },
            ...getRecordedProjects(projects).map(({ id, name, runRecords, isArchived }) => ({
              key: id,
              title: name,
              subtitle:
                formatCount(runRecords.length, 'record') + (isArchived ? ' · Archived' : ''),
            })),
          ]}
          selectedKeys={[filter.projectId ?? UNFILTERED_KEY]}
          onSelect={(key) => onChangeFilter({ ...filter, projectId: key || null })}
          onClose={closePicker}
        />
      )}
      {openPicker === 'member' && (
        <PickerSheet
          title="Member"
          options={[
            {
              key: UNFILTERED_KEY,
              title: 'Everyone',
              leading: <MemberAvatar member={undefined} fallbackIcon={UsersRound} />,
            },
            ...(projectAssignees || assignees).map((option) => ({
              key: option.nameKey,
              title: option.name,
              leading: <MemberAvatar member={option} />,
            })),
          ]}
          selectedKeys={[filter.assigneeNameKey ?? UNFILTERED_KEY]}
          onSelect={(key) => onChangeFilter({ ...filter, assigneeNameKey: key || null })}
          onClose={closePicker}
        />
      )}
    </>
  );
}
