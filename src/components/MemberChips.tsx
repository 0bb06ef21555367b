import { memo, useState } from 'react';
import type { Member } from '../domain/model/project';
import { Chip, ChipScroller } from '../ui/Chip';
import { MemberAvatar } from './MemberAvatar';

interface MemberChipsProps {
  members: readonly Member[];
  selectedMember: Member | undefined;
  /** The label of a first chip that selects no member. */
  noneLabel?: string;
  onSelect: (member: Member | undefined) => void;
}

export function MemberChips({ members, selectedMember, noneLabel, onSelect }: MemberChipsProps) {
  // The member selected on mount comes first, so that it starts in view.
  const [leadingId] = useState(selectedMember?.id);
  const orderedMembers = [...members].sort(
    (first, second) => Number(second.id === leadingId) - Number(first.id === leadingId),
  );
  return (
    <ChipScroller>
      {noneLabel && (
        <Chip
          role="radio"
          label={noneLabel}
          isSelected={!selectedMember}
          onPress={() => onSelect(undefined)}
        />
      )}
      {orderedMembers.map((member) => (
        <MemberChip
          key={member.id}
          member={member}
          isSelected={member.id === selectedMember?.id}
          onSelect={onSelect}
        />
      ))}
    </ChipScroller>
  );
}

interface MemberChipProps {
  member: Member;
  isSelected: boolean;
  onSelect: (member: Member) => void;
}

const MemberChip = memo(function MemberChip({ member, isSelected, onSelect }: MemberChipProps) {
  return (
    <Chip
      role="radio"
      label={member.name}
      leading={<MemberAvatar member={member} size="small" />}
      isSelected={isSelected}
      onPress={() => onSelect(member)}
    />
  );
});
