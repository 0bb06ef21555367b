import Minus from 'lucide-react-native/icons/minus';
import { View } from 'react-native';
import type { PreviewRow } from '../../domain/drafts/previewDraft';
import { Badge } from '../../ui/Badge';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { createThemedStyles, RADIUS, SPACE } from '../../ui/theme';

const MARK_BADGES = {
  added: { label: 'New', tone: 'accent' },
  changed: { label: 'Changed', tone: 'neutral' },
  removed: { label: 'Removed', tone: 'danger' },
  unchanged: null,
} as const;

export function DraftRow({ row }: { row: PreviewRow }) {
  const styles = useStyles();
  const badge = row.mark && MARK_BADGES[row.mark];
  const isRemoved = row.mark === 'removed';
  return (
    <View accessible style={styles.row}>
      <View style={[styles.number, isRemoved && styles.removedNumber]}>
        {isRemoved ? (
          <Icon glyph={Minus} color="danger" size={14} strokeWidth={2.5} />
        ) : (
          <Text variant="captionStrong" color="accent" maxFontSizeMultiplier={1.3} isTabular>
            {row.rowNumber}
          </Text>
        )}
      </View>
      <View style={styles.texts}>
        <View style={styles.heading}>
          <Text
            color={isRemoved ? 'textSecondary' : 'text'}
            style={[styles.title, isRemoved && styles.removedTitle]}
          >
            {row.title}
          </Text>
          {badge && <Badge {...badge} />}
        </View>
        <Text variant="caption" color="textSecondary">
          {row.details}
        </Text>
        {row.remarks.length > 0 && (
          <Text variant="caption" color="accent">
            {row.remarks.join(' · ')}
          </Text>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: 10,
  },
  number: {
    minWidth: 26,
    minHeight: 26,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accentSubtle,
  },
  removedNumber: { backgroundColor: colors.dangerSubtle },
  texts: { flex: 1, gap: 2 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
  },
  title: { flexShrink: 1, fontWeight: '500' },
  removedTitle: { textDecorationLine: 'line-through' },
}));
