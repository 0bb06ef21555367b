import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, SPACE } from './theme';
import { useToastAnchor } from './toast/toastAnchor';
import { BriefTouchShield } from './TouchShield';

/** Leaves room under the focused field for its error or its own button. */
const FOCUSED_FIELD_CLEARANCE = 72;

interface ScreenProps {
  children: ReactNode;
  /** Scrolls the children inside the standard margins and keeps the focused field visible. */
  isScrollable?: boolean;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  /** The main action. It stays above the keyboard, the home indicator and under any toast. */
  footer?: ReactNode;
  footerStyle?: StyleProp<ViewStyle>;
  contentStyle?: StyleProp<ViewStyle>;
}

export function Screen({
  children,
  isScrollable,
  scrollRef,
  footer,
  footerStyle,
  contentStyle,
}: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const isFocused = useIsFocused();
  useToastAnchor(isFocused ? footerHeight : null);

  const footerView = (
    <View
      onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      style={[
        footer ? [styles.footer, footerStyle] : null,
        { paddingBottom: insets.bottom + (footer && !footerStyle ? SPACE.md : 0) },
      ]}
    >
      {footer}
    </View>
  );
  // The second tap of a double tap would press whatever the next screen has in the same spot.
  const shield = isFocused && <BriefTouchShield />;
  const screenStyle = [styles.screen, { paddingLeft: insets.left, paddingRight: insets.right }];

  // The keyboard covers the bottom inset, so both variants subtract it.
  if (!isScrollable) {
    return (
      <KeyboardAvoidingView
        behavior="padding"
        automaticOffset
        keyboardVerticalOffset={-insets.bottom}
        style={screenStyle}
      >
        <View style={[styles.content, contentStyle]}>{children}</View>
        {footerView}
        {shield}
      </KeyboardAvoidingView>
    );
  }
  return (
    <View style={screenStyle}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight - insets.bottom + FOCUSED_FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        // Lets a hardware keyboard scroll content that has no control of its own.
        tabIndex={0}
        style={styles.content}
        contentContainerStyle={[SCREEN_STYLES.scrollContent, styles.grown, contentStyle]}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>{footerView}</KeyboardStickyView>
      {shield}
    </View>
  );
}

export const SCREEN_STYLES = StyleSheet.create({
  /** The standard margins, for the content container of a screen's own list. */
  scrollContent: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.xs, paddingBottom: SPACE.xl },
  /** The spacing between the fields of a form. */
  form: { gap: 20, paddingTop: SPACE.sm },
});

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1 },
  grown: { flexGrow: 1 },
  footer: {
    gap: SPACE.xs,
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.sm,
    backgroundColor: colors.background,
  },
}));
