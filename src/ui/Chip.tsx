import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { createThemedStyles, MIN_TOUCH_SIZE, RADIUS, SPACE } from './theme';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** A `button` chip acts or opens a picker; the other roles report `isSelected` as checked. */
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  leading?: ReactNode;
  hasMenu?: boolean;
  accessibilityHint?: string;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  leading,
  hasMenu,
  accessibilityHint,
}: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'accent' : 'text';
  return (
    <Touchable
      role={role}
      accessibilityHint={accessibilityHint}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View
        style={[styles.chip, leading ? styles.withLeading : null, isSelected && styles.selected]}
      >
        {leading}
        <Text variant="subhead" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {hasMenu && <Icon glyph={ChevronDown} color={color} size={16} />}
      </View>
    </Touchable>
  );
}

/** Chips on one line that scrolls to the screen's edges. */
export function ChipScroller({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {children}
    </ScrollView>
  );
}

/** Chips that wrap onto as many lines as they need. */
export function ChipGroup({ children }: { children: ReactNode }) {
  return <View style={useStyles().group}>{children}</View>;
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: 260,
    justifyContent: 'center',
    paddingVertical: SPACE.xs,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: 14,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.separator,
    backgroundColor: colors.surface,
  },
  withLeading: { paddingLeft: 6 },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentSubtle },
  label: { flexShrink: 1, fontWeight: '500' },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACE.lg },
  scrollerContent: { gap: SPACE.sm, paddingHorizontal: SPACE.lg },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm },
}));
