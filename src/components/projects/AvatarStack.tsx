import { StyleSheet, View } from 'react-native';
import type { Member } from '../../domain/model/project';
import { MemberAvatar } from '../MemberAvatar';

const MAX_AVATAR_COUNT = 3;

/** The first few of `members`. */
export function AvatarStack({ members }: { members: readonly Member[] }) {
  return (
    <View style={styles.stack}>
      {members.slice(0, MAX_AVATAR_COUNT).map((member) => (
        <MemberAvatar key={member.id} member={member} size="small" />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { flexDirection: 'row', gap: 2 },
});
