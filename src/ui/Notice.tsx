import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';
import { MIN_TOUCH_SIZE, RADIUS, SPACE, useTheme } from './theme';
import { TONE_COLORS, type Tone } from './tones';
import { Touchable } from './Touchable';

interface NoticeProps {
  icon: IconGlyph;
  tone?: Tone;
  title?: string;
  message?: string;
  children?: ReactNode;
  actions?: readonly { label: string; onPress: () => void }[];
  style?: StyleProp<ViewStyle>;
}

/** A tinted card for a hint, a warning or an error, with what to do next. */
export function Notice({
  icon,
  tone = 'accent',
  title,
  message,
  children,
  actions = [],
  style,
}: NoticeProps) {
  const { colors } = useTheme();
  const { background, foreground } = TONE_COLORS[tone];
  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }, style]}>
      <Icon glyph={icon} color={foreground} />
      <View style={styles.content}>
        {title ? <Text variant="subheadStrong">{title}</Text> : null}
        {message ? <Text variant="subhead">{message}</Text> : null}
        {children}
        {actions.length > 0 && (
          <View style={styles.actions}>
            {actions.map(({ label, onPress }) => (
              <Touchable
                key={label}
                aria-label={label}
                onPress={() => onPress()}
                style={styles.action}
              >
                <Text variant="subheadStrong" color={tone === 'danger' ? 'danger' : 'accent'}>
                  {label}
                </Text>
              </Touchable>
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: SPACE.md, padding: SPACE.lg, borderRadius: RADIUS.card },
  content: { flex: 1, gap: 2 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.xl, marginBottom: -SPACE.sm },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    flexShrink: 1,
    justifyContent: 'center',
  },
});
