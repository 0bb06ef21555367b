import { useMemo, useState } from 'react';
import { formatCount } from '../../domain/format/quantities';
import type { Project } from '../../domain/model/project';
import { useAppSelector } from '../../store/hooks';
import { selectProjects } from '../../store/selectors';
import { RowGroup } from '../../ui/Card';
import { Field } from '../../ui/Field';
import { ListRow } from '../../ui/ListRow';
import { PickerSheet } from '../../ui/sheet/PickerSheet';

/** Project ids are never empty. */
const BLANK_OPTION = { key: '', title: 'Blank project' };

interface SourceFieldProps {
  source: Project | undefined;
  onChange: (source: Project | undefined) => void;
}

/** Chooses the earlier project that a new one copies. Hidden when there is none. */
export function SourceField({ source, onChange }: SourceFieldProps) {
  const projects = useAppSelector(selectProjects);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  if (projects.length === 0) return null;

  const hint =
    source &&
    `Copies ${formatCount(source.steps.length, 'step')} and ${formatCount(source.members.length, 'member')}.`;
  return (
    <Field hint={hint}>
      <RowGroup>
        <ListRow
          title="Start from"
          value={source?.name ?? BLANK_OPTION.title}
          hasChevron
          onPress={() => setIsPickerOpen(true)}
        />
      </RowGroup>
      {isPickerOpen && (
        <SourcePickerSheet
          projects={projects}
          source={source}
          onChange={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}

interface SourcePickerSheetProps extends SourceFieldProps {
  projects: readonly Project[];
  onClose: () => void;
}

function SourcePickerSheet({ projects, source, onChange, onClose }: SourcePickerSheetProps) {
  const options = useMemo(
    () =>
      [...projects]
        .sort((first, second) => second.updatedAt - first.updatedAt)
        .map(({ id, name, steps, isArchived }) => ({
          key: id,
          title: name,
          subtitle: formatCount(steps.length, 'step') + (isArchived ? ' · Archived' : ''),
        })),
    [projects],
  );
  return (
    <PickerSheet
      title="Start from"
      message="Reuse the steps, members and working hours of an earlier project."
      options={[BLANK_OPTION, ...options]}
      selectedKeys={[source?.id ?? BLANK_OPTION.key]}
      onSelect={(key) => onChange(projects.find(({ id }) => id === key))}
      onClose={onClose}
    />
  );
}
