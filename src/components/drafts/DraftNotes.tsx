import Info from 'lucide-react-native/icons/info';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { StyleSheet, View } from 'react-native';
import type { DraftPreviewData } from '../../domain/drafts/previewDraft';
import { formatNameList } from '../../domain/format/quantities';
import { Icon, type IconGlyph } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { SPACE } from '../../ui/theme';

const MAX_LISTED_NAME_COUNT = 8;

/** "Ravi and Noor would be new members". */
export function describeNewMembers(names: string[]): string {
  const predicate = names.length === 1 ? 'a new member' : 'new members';
  return `${formatNameList(names, MAX_LISTED_NAME_COUNT)} would be ${predicate}`;
}

/** One line for the new members, and one for each warning of the parser. */
export function DraftNotes({ preview }: { preview: DraftPreviewData }) {
  const { newMemberNames, warnings } = preview;
  return (
    <>
      {newMemberNames.length > 0 && (
        <Note icon={UserPlus} text={describeNewMembers(newMemberNames)} />
      )}
      {warnings.map((warning) => (
        <Note key={warning} icon={Info} text={warning} />
      ))}
    </>
  );
}

function Note({ icon, text }: { icon: IconGlyph; text: string }) {
  return (
    <View style={styles.note}>
      <Icon glyph={icon} size={16} />
      <Text variant="caption" color="textSecondary" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  text: { flex: 1 },
});
