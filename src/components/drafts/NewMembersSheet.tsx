import { formatCount } from '../../domain/format/quantities';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/sheet/Sheet';
import { describeNewMembers } from './DraftNotes';

interface NewMembersSheetProps {
  names: string[];
  onAnswer: (shouldAddMembers: boolean) => void;
  /** Cancels the whole apply flow. */
  onClose: () => void;
}

export function NewMembersSheet({ names, onAnswer, onClose }: NewMembersSheetProps) {
  const memberCountLabel = formatCount(names.length, 'member');
  return (
    <Sheet
      title={`Add ${memberCountLabel}?`}
      message={`${describeNewMembers(names)} of this project.`}
      onClose={onClose}
    >
      <Button label={`Add ${memberCountLabel}`} onPress={() => onAnswer(true)} />
      <Button
        label="Leave their steps unassigned"
        variant="plain"
        onPress={() => onAnswer(false)}
      />
    </Sheet>
  );
}
