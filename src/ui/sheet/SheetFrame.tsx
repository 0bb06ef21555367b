import BottomSheet, { type BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useId,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { BackHandler, Keyboard, Platform, Pressable, StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, RADIUS, SPACE } from '../theme';
import { useToastAnchor } from '../toast/toastAnchor';
import { SheetRegistryContext } from './SheetProvider';

const SheetLockContext = createContext<(isLocked: boolean) => void>(() => {});

/** While `isLocked`, only the sheet's own buttons close it, so typed text is not lost by accident. */
export function useSheetLock(isLocked: boolean) {
  const setIsLocked = useContext(SheetLockContext);
  useEffect(() => setIsLocked(isLocked), [isLocked, setIsLocked]);
}

interface SheetFrameProps {
  children: ReactNode;
  onClose: () => void;
  /** Fills the screen instead of fitting the content. */
  isFullHeight?: boolean;
}

const FULL_HEIGHT_SNAP_POINTS = ['100%'];

const ANIMATION = { duration: 240 };

/** Slides in on mount. `onClose` asks the owner to unmount it. */
export function SheetFrame({ children, onClose, isFullHeight }: SheetFrameProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const registerSheet = useContext(SheetRegistryContext);
  // The portal renders its nodes without keys, so one sheet could inherit another's state.
  const sheetKey = useId();
  const sheetRef = useRef<BottomSheet>(null);
  const [isLocked, setIsLocked] = useState(false);
  useToastAnchor('top');

  useEffect(() => {
    Keyboard.dismiss();
    return registerSheet();
  }, [registerSheet]);

  const requestClose = useCallback(() => {
    Keyboard.dismiss();
    if (!isLocked) sheetRef.current?.close();
  }, [isLocked]);

  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      if (!isLocked) onClose();
      return true;
    });
    return () => subscription.remove();
  }, [isLocked, onClose]);

  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => <SheetBackdrop {...props} onPress={requestClose} />,
    [requestClose],
  );

  return (
    <Portal>
      <BottomSheet
        key={sheetKey}
        ref={sheetRef}
        // The defaults would make the whole sheet one slider for screen readers.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animationConfigs={ANIMATION}
        topInset={insets.top + SPACE.xxl}
        enableDynamicSizing={!isFullHeight}
        snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
        enablePanDownToClose={!isLocked}
        // A drag that starts on the content would compete with its lists and text selection.
        enableContentPanningGesture={false}
        handleComponent={SheetHandle}
        backgroundComponent={null}
        backdropComponent={renderBackdrop}
        style={styles.sheet}
        onClose={onClose}
      >
        <SheetLockContext value={setIsLocked}>{children}</SheetLockContext>
      </BottomSheet>
    </Portal>
  );
}

function SheetHandle() {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.handleBar} />
    </View>
  );
}

function SheetBackdrop({
  animatedIndex,
  onPress,
}: BottomSheetBackdropProps & { onPress: () => void }) {
  const styles = useStyles();
  const fade = useAnimatedStyle(() => ({
    opacity: interpolate(animatedIndex.value, [-1, 0], [0, 1], 'clamp'),
  }));
  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, styles.backdrop, fade]}>
      <Pressable tabIndex={-1} onPress={onPress} style={StyleSheet.absoluteFill} />
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  sheet: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.background,
    boxShadow: isDark ? `0 -1px 0 ${colors.separator}` : undefined,
  },
  handle: { alignItems: 'center', paddingTop: SPACE.sm, paddingBottom: SPACE.sm },
  handleBar: {
    width: 36,
    height: 5,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.outline,
    opacity: 0.5,
  },
  backdrop: { backgroundColor: colors.scrim },
}));
