import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect } from 'react';
import { View } from 'react-native';
import { FadeInView } from '../FadeInView';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { createThemedStyles, MIN_TOUCH_SIZE, RADIUS, SHADOW, SPACE } from '../theme';
import { Touchable } from '../Touchable';
import { BriefTouchShield } from '../TouchShield';
import { useAnnouncement } from '../useAnnouncement';
import type { Toast } from './useToast';

const SHORT_DURATION_MS = 4000;
const LONG_DURATION_MS = 8000;

export function ToastView({
  toast,
  onDismiss,
}: {
  toast: Toast;
  onDismiss: (toast: Toast) => void;
}) {
  const styles = useStyles();
  const { message, tone, leading, action } = toast;
  useAnnouncement(message);

  useEffect(() => {
    const durationMs =
      toast.action || toast.tone === 'error' ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timer = setTimeout(() => onDismiss(toast), durationMs);
    const unsubscribe = toast.subscribeToExpiry?.(() => onDismiss(toast));
    return () => {
      clearTimeout(timer);
      unsubscribe?.();
    };
  }, [toast, onDismiss]);

  return (
    <FadeInView>
      <View style={styles.toast}>
        {/* A toast can cover a row, so a tap on its text dismisses it. */}
        <Touchable
          accessibilityHint="Dismisses this message"
          onPress={() => onDismiss(toast)}
          style={styles.body}
        >
          {tone === 'error' ? <Icon glyph={CircleAlert} color="toastDanger" /> : leading}
          <View role="status" style={styles.message}>
            <Text variant="subhead" color="onToast">
              {message}
            </Text>
          </View>
        </Touchable>
        {action && (
          <Touchable
            aria-label={action.label}
            onPress={() => {
              onDismiss(toast);
              action.onPress();
            }}
            style={styles.action}
          >
            <Text variant="subheadStrong" color="toastAccent">
              {action.label}
            </Text>
          </Touchable>
        )}
        {/* The toast can appear under the finger, where a double tap would press Undo. */}
        <BriefTouchShield />
      </View>
    </FadeInView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  toast: {
    flexDirection: 'row',
    minHeight: 52,
    borderRadius: RADIUS.button,
    backgroundColor: colors.toast,
    boxShadow: SHADOW.floating,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: SPACE.md,
  },
  message: { flex: 1 },
  action: {
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '45%',
    justifyContent: 'center',
    paddingLeft: SPACE.xs,
    paddingRight: SPACE.lg,
  },
}));
