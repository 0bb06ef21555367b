import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '../theme';
import { ToastAnchorContext, type ToastAnchor } from './toastAnchor';
import { ToastView } from './ToastView';
import { ToastContext, type Toast } from './useToast';

/** A notification banner arrives with the toast of a Finish, and must not cover its Undo. */
const BANNER_CLEARANCE = 96;

export function ToastProvider({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  const [{ toast, toastCount }, setState] = useState({
    toast: null as Toast | null,
    toastCount: 0,
  });
  const [anchors, setAnchors] = useState<{ value: ToastAnchor }[]>([]);

  const showToast = useCallback((nextToast: Toast) => {
    setState((state) => ({ toast: nextToast, toastCount: state.toastCount + 1 }));
  }, []);

  const dismissToast = useCallback((dismissedToast: Toast) => {
    setState((state) => (state.toast === dismissedToast ? { ...state, toast: null } : state));
  }, []);

  const registerAnchor = useCallback((value: ToastAnchor) => {
    const entry = { value };
    setAnchors((entries) => [...entries, entry]);
    return () => setAnchors((entries) => entries.filter((other) => other !== entry));
  }, []);

  const isAtTop = anchors.some(({ value }) => value === 'top');
  const clearances = anchors.map(({ value }) => (value === 'top' ? 0 : value));
  const position = isAtTop
    ? { top: insets.top + BANNER_CLEARANCE }
    : { bottom: Math.max(insets.bottom, ...clearances) + SPACE.md };

  return (
    <ToastContext value={showToast}>
      <ToastAnchorContext value={registerAnchor}>{children}</ToastAnchorContext>
      {toast && (
        <View style={[styles.container, position]}>
          <KeyboardStickyView enabled={!isAtTop} offset={{ opened: insets.bottom }}>
            <ToastView key={toastCount} toast={toast} onDismiss={dismissToast} />
          </KeyboardStickyView>
        </View>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: SPACE.lg, right: SPACE.lg, pointerEvents: 'box-none' },
});
