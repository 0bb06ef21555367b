import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useRef,
  type ComponentRef,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { Screen, SCREEN_STYLES } from '../../ui/Screen';
import { SPACE } from '../../ui/theme';
import type { ScrollRequest } from './useForm';

type ViewHandle = ComponentRef<typeof View>;

/** Errors are at the bottom of a section. This far from the top, a keyboard does not cover them. */
const SECTION_BOTTOM_OFFSET = 200;

const ScrollRequestContext = createContext<
  (ScrollRequest & { scrollToView: (view: ViewHandle) => void }) | undefined
>(undefined);

interface FormScreenProps {
  scrollRequest: ScrollRequest | undefined;
  footer: ReactNode;
  children: ReactNode;
}

/** A scrolling form that brings the `FormSection` named by `scrollRequest` into view. */
export function FormScreen({ scrollRequest, footer, children }: FormScreenProps) {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<ViewHandle>(null);

  const contextValue = useMemo(() => {
    function scrollToView(view: ViewHandle) {
      if (!contentRef.current) return;
      view.measureLayout(contentRef.current, (_x, top, _width, height) =>
        scrollRef.current?.scrollTo({ y: Math.max(top + height - SECTION_BOTTOM_OFFSET, 0) }),
      );
    }
    return scrollRequest && { ...scrollRequest, scrollToView };
  }, [scrollRequest]);

  return (
    <Screen isScrollable scrollRef={scrollRef} footer={footer}>
      <View ref={contentRef} collapsable={false} style={SCREEN_STYLES.form}>
        <ScrollRequestContext value={contextValue}>{children}</ScrollRequestContext>
      </View>
    </Screen>
  );
}

/** Holds the controls of the field `fieldName`, followed by its error. */
export function FormSection({ fieldName, children }: { fieldName: string; children: ReactNode }) {
  const scrollRequest = useContext(ScrollRequestContext);
  const viewRef = useRef<ViewHandle>(null);

  useEffect(() => {
    if (scrollRequest?.fieldName === fieldName && viewRef.current) {
      scrollRequest.scrollToView(viewRef.current);
    }
  }, [fieldName, scrollRequest]);

  return (
    <View ref={viewRef} collapsable={false} style={styles.section}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACE.sm },
});
