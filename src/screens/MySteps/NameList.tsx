import { MemberAvatar } from '../../components/MemberAvatar';
import type { Member } from '../../domain/model/project';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { SectionedList } from '../../ui/SectionedList';
import { SectionFooter, SectionHeader } from '../../ui/SectionHeader';

interface NameListProps {
  members: readonly Member[];
  onSelect: (member: Member) => void;
}

/** Asks whose steps to show, the first time. */
export function NameList({ members, onSelect }: NameListProps) {
  const rows = members.map((member) => ({
    key: member.id,
    render: () => (
      <ListRow
        title={member.name}
        leading={<MemberAvatar member={member} />}
        hasChevron
        onPress={() => onSelect(member)}
      />
    ),
  }));
  return (
    <Screen>
      <SectionedList
        sections={[{ key: 'names', header: <SectionHeader title="Who are you?" />, rows }]}
        footer={
          <SectionFooter>
            You will see your steps from every project, and can switch names at any time.
          </SectionFooter>
        }
      />
    </Screen>
  );
}
