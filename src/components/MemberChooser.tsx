import { useState } from 'react';
import { MemberAvatar } from './MemberAvatar';
import type { Member } from '../domain/model/project';
import { Chip, ChipGroup } from '../ui/Chip';
import { PickerSheet } from '../ui/sheet/PickerSheet';

interface MemberChooserProps {
  members: readonly Member[];
  selectedMember: Member | undefined;
  /** The label of a first option that selects no member. */
  noneLabel?: string;
  title?: string;
  onSelect: (member: Member | undefined) => void;
}

const NONE_KEY = '';

/** One chip that names the chosen member and opens a list of all of them. */
export function MemberChooser({
  members,
  selectedMember,
  noneLabel,
  title = 'Choose a name',
  onSelect,
}: MemberChooserProps) {
  const [isOpen, setIsOpen] = useState(false);
  const renderAvatar = (member?: Member) => <MemberAvatar member={member} size="medium" />;
  return (
    <ChipGroup>
      <Chip
        label={selectedMember?.name ?? noneLabel ?? title}
        accessibilityHint={title}
        leading={<MemberAvatar member={selectedMember} size="small" />}
        hasMenu
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PickerSheet
          title={title}
          options={[
            ...(noneLabel ? [{ key: NONE_KEY, title: noneLabel, leading: renderAvatar() }] : []),
            ...members.map((member) => ({
              key: member.id,
              title: member.name,
              leading: renderAvatar(member),
            })),
          ]}
          selectedKeys={[selectedMember?.id ?? NONE_KEY]}
          onSelect={(key) => onSelect(members.find(({ id }) => id === key))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </ChipGroup>
  );
}
