import { FlashList } from '@shopify/flash-list';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { MemberAvatar } from '../../components/MemberAvatar';
import { useAddMember } from '../../components/members/useAddMember';
import type { ScreenProps } from '../../components/navigation/routes';
import { withProject } from '../../components/navigation/withProject';
import { formatCount } from '../../domain/format/quantities';
import { getOpenAssignedSteps } from '../../domain/members/members';
import { findMember } from '../../domain/model/lookups';
import type { Member, Project } from '../../domain/model/project';
import { Button } from '../../ui/Button';
import { getRowPosition, RowGroupItem } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { Screen, SCREEN_STYLES } from '../../ui/Screen';
import { SectionFooter } from '../../ui/SectionHeader';
import { MemberSheets, type MemberSheetState } from './MemberSheets';

function describeWorkload(project: Project, member: Member): string {
  const openStepCount = getOpenAssignedSteps(project, member.id).length;
  return openStepCount === 0 ? 'No open steps' : formatCount(openStepCount, 'open step');
}

export const MembersScreen = withProject<ScreenProps<'Members'>>(function Members({ project }) {
  const { members } = project;
  const { openAddMemberSheet, addMemberSheet } = useAddMember(project);
  const [sheet, setSheet] = useState<MemberSheetState>();
  const selectedMember = sheet && findMember(project, sheet.memberId);

  return (
    <Screen
      isScrollable={members.length === 0}
      footer={<Button label="Add member" icon={Plus} onPress={openAddMemberSheet} />}
    >
      {members.length === 0 ? (
        <EmptyState
          icon={Users}
          title="No members yet"
          message="Add the people who do the work, then give each step to one of them. Nobody needs an account."
        />
      ) : (
        <FlashList
          data={members}
          keyExtractor={({ id }) => id}
          contentContainerStyle={SCREEN_STYLES.scrollContent}
          renderItem={({ item: member, index }) => (
            <RowGroupItem {...getRowPosition(index, members.length)}>
              <ListRow
                title={member.name}
                subtitle={describeWorkload(project, member)}
                leading={<MemberAvatar member={member} />}
                trailing={<Icon glyph={Ellipsis} color="outline" />}
                accessibilityHint="Rename, reassign or delete"
                onPress={() => setSheet({ type: 'menu', memberId: member.id })}
              />
            </RowGroupItem>
          )}
          ListFooterComponent={<SectionFooter>Members don’t need an account.</SectionFooter>}
        />
      )}
      {addMemberSheet}
      {selectedMember && (
        <MemberSheets
          project={project}
          member={selectedMember}
          type={sheet.type}
          onChange={setSheet}
        />
      )}
    </Screen>
  );
});
