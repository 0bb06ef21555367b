import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { SPACE } from '../theme';
import { useAnnouncement } from '../useAnnouncement';
import { SheetFrame } from './SheetFrame';

interface SheetProps {
  title: string;
  message?: string;
  /**
   * Rendered through a portal, one commit after its owner. State that controls a text input must
   * therefore live in a child component, or the cursor jumps and IME composition breaks.
   */
  children: ReactNode;
  onClose: () => void;
  /** Fills the screen and does not scroll, for children that hold their own virtualized list. */
  isFullHeight?: boolean;
}

/** A bottom sheet, shown for as long as it is mounted. */
export function Sheet({ title, message, children, onClose, isFullHeight }: SheetProps) {
  useAnnouncement(title);
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const paddingBottom = Math.max(insets.bottom, keyboardHeight) + SPACE.md;

  const content = (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={onClose}
      style={[styles.content, isFullHeight && styles.filled, { paddingBottom }]}
    >
      <View>
        <View style={styles.header}>
          <Text role="heading" variant="title" style={styles.title}>
            {title}
          </Text>
          <IconButton icon={X} label="Close" color="textSecondary" onPress={onClose} />
        </View>
        {message ? (
          <Text variant="subhead" color="textSecondary" style={styles.message}>
            {message}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );

  return (
    <SheetFrame onClose={onClose} isFullHeight={isFullHeight}>
      {isFullHeight ? (
        content
      ) : (
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">{content}</BottomSheetScrollView>
      )}
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.md, paddingHorizontal: SPACE.lg },
  filled: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'flex-start', marginRight: -SPACE.sm },
  title: { flex: 1, paddingLeft: SPACE.xs, paddingVertical: SPACE.sm },
  message: { paddingHorizontal: SPACE.xs, paddingBottom: SPACE.xs },
});
