import Users from 'lucide-react-native/icons/users';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFocusedSelector } from '../../components/hooks/useFocusedSelector';
import { MemberChips } from '../../components/MemberChips';
import { MemberChooser } from '../../components/MemberChooser';
import { getDistinctMembers } from '../../domain/board/memberAgenda';
import type { Member } from '../../domain/model/project';
import { getNameKey } from '../../domain/text';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectProjectLists, selectSettings } from '../../store/selectors';
import { settingsChanged } from '../../store/settingsSlice';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { SPACE } from '../../ui/theme';
import { Agenda } from './Agenda';
import { NameList } from './NameList';

/** With more names than this, chips are too slow to scan and the list is searchable instead. */
const MAX_CHIP_COUNT = 12;

export function MyStepsScreen() {
  const dispatch = useAppDispatch();
  const { activeProjects } = useFocusedSelector(selectProjectLists);
  const { ownMemberName } = useAppSelector(selectSettings);
  const members = useMemo(() => getDistinctMembers(activeProjects), [activeProjects]);
  const ownNameKey = getNameKey(ownMemberName ?? '');
  const member = members.find(({ name }) => getNameKey(name) === ownNameKey);

  const selectMember = (selected?: Member) =>
    dispatch(settingsChanged({ ownMemberName: selected?.name ?? null }));

  if (members.length === 0) {
    return (
      <Screen isScrollable>
        <EmptyState
          icon={Users}
          title="No members yet"
          message="Assign steps to members, and each of them finds their own steps here."
        />
      </Screen>
    );
  }

  if (!member) return <NameList members={members} onSelect={selectMember} />;

  const Chooser = members.length > MAX_CHIP_COUNT ? MemberChooser : MemberChips;
  return (
    <Screen>
      <View style={styles.chooser}>
        <Chooser members={members} selectedMember={member} onSelect={selectMember} />
      </View>
      <Agenda projects={activeProjects} member={member} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  chooser: { paddingHorizontal: SPACE.lg },
});
