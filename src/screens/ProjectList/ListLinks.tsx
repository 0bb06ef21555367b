import Archive from 'lucide-react-native/icons/archive';
import BookOpen from 'lucide-react-native/icons/book-open';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../components/navigation/routes';
import { Icon, type IconGlyph } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { MIN_TOUCH_SIZE, SPACE } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

export function ArchiveLink({ archivedCount }: { archivedCount: number }) {
  const navigation = useAppNavigation();
  if (archivedCount === 0) return null;
  return (
    <ListLink
      icon={Archive}
      label="Archived"
      count={archivedCount}
      onPress={() => navigation.navigate('ArchivedProjects')}
    />
  );
}

export function ExampleLink({ onPress }: { onPress: () => void }) {
  return <ListLink icon={BookOpen} label="Start from an example" onPress={onPress} />;
}

interface ListLinkProps {
  icon: IconGlyph;
  label: string;
  count?: number;
  onPress: () => void;
}

function ListLink({ icon, label, count, onPress }: ListLinkProps) {
  return (
    <Touchable onPress={onPress} style={styles.link}>
      <Icon glyph={icon} />
      <Text variant="subhead" color="textSecondary" style={styles.label}>
        {label}
      </Text>
      {count !== undefined && (
        <Text variant="subhead" color="textSecondary">
          {count}
        </Text>
      )}
      <Icon glyph={ChevronRight} size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACE.xs,
  },
  label: { flex: 1 },
});
