import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { SPACE, type ColorName } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

interface ListRowProps extends Pick<
  TouchableProps,
  'role' | 'aria-checked' | 'aria-expanded' | 'accessibilityHint'
> {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  /** Secondary text at the trailing edge. */
  value?: string;
  leading?: ReactNode;
  /** Part of the row's touch target when the row has `onPress`, so it must not be a control then. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  isDisabled?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  value,
  leading,
  trailing,
  hasChevron,
  isDisabled,
  onPress,
  ...accessibilityProps
}: ListRowProps) {
  // The subtitle of a disabled row gives the reason, so it stays legible.
  const dimming = isDisabled && styles.dimmed;
  const content = (
    <>
      {leading ? <View style={dimming}>{leading}</View> : null}
      <View style={styles.texts}>
        <View style={styles.titles}>
          <Text color={titleColor} style={dimming}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="textSecondary">
              {subtitle}
            </Text>
          ) : null}
        </View>
        {value ? (
          <Text color="textSecondary" style={styles.value}>
            {value}
          </Text>
        ) : null}
      </View>
      {trailing ? <View style={dimming}>{trailing}</View> : null}
      {hasChevron && <Icon glyph={ChevronRight} color="outline" size={18} />}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      {...accessibilityProps}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.row, isDisabled && styles.opaque]}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: 52,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.md,
  },
  titles: { flexShrink: 1, gap: 2 },
  value: { flexShrink: 1 },
  dimmed: { opacity: 0.45 },
  opaque: { opacity: 1 },
});
