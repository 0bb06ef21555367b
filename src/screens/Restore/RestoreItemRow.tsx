import { formatCount } from '../../domain/format/quantities';
import { ChoiceRow } from '../../ui/ChoiceRow';
import { ListRow } from '../../ui/ListRow';
import type { RestoreItem } from './useRestoreSelection';

const OUTCOMES = {
  absent: { selected: 'New on this phone', unselected: 'New on this phone' },
  older: { selected: 'Replaces an older copy', unselected: 'This phone keeps its older copy' },
  newer: { selected: 'Replaces a newer copy', unselected: 'This phone keeps its newer copy' },
  unreadable: {
    selected: 'Replaces the copy that can’t be opened',
    unselected: 'This phone’s copy can’t be opened',
  },
};

interface RestoreItemRowProps {
  item: RestoreItem;
  isDisabled: boolean;
  onToggle: () => void;
}

export function RestoreItemRow({ item, isDisabled, onToggle }: RestoreItemRowProps) {
  const { project, status, isSelected } = item;
  const contents = [
    formatCount(project.steps.length, 'step'),
    ...(project.files.length > 0 ? [formatCount(project.files.length, 'file')] : []),
    ...(project.isArchived ? ['archived'] : []),
  ].join(' · ');

  if (status === 'identical') {
    return (
      <ListRow
        title={project.name}
        titleColor="textSecondary"
        subtitle={`${contents}\nAlready on this phone`}
      />
    );
  }
  return (
    <ChoiceRow
      role="checkbox"
      title={project.name}
      subtitle={`${contents}\n${OUTCOMES[status][isSelected ? 'selected' : 'unselected']}`}
      isChecked={isSelected}
      isDisabled={isDisabled}
      onPress={onToggle}
    />
  );
}
