import {
  createContext,
  useCallback,
  useContext,
  useImperativeHandle,
  useRef,
  type ReactElement,
  type ReactNode,
  type Ref,
  type RefObject,
} from 'react';
import { Platform, ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { spacing } from '../../../constants/theme';
import { isMotionReduced } from '../basics/motion';

const ScrollToContext = createContext<((view: View | null) => void) | null>(null);

export interface ScrollingBodyProps {
  scrollRef?: RefObject<ScrollView | null>;
  refreshControl?: ScrollViewProps['refreshControl'];
  children: ReactNode;
}

export function ScrollingBody({ scrollRef, refreshControl, children }: ScrollingBodyProps): ReactElement {
  const ownRef = useRef<ScrollView>(null);
  const scrollerRef = scrollRef ?? ownRef;
  const body = useRef<View>(null);

  const scrollTo = useCallback(
    (view: View | null) => {
      if (!body.current) return;
      view?.measureLayout(body.current, (_, y) =>
        scrollerRef.current?.scrollTo({ y: y - spacing.xxl, animated: !isMotionReduced() }),
      );
    },
    [scrollerRef],
  );

  return (
    <ScrollView
      ref={scrollerRef}
      // A keyboard can scroll a body that holds no control only if the body takes focus.
      tabIndex={Platform.OS === 'web' ? 0 : undefined}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <View ref={body} collapsable={false} style={styles.body}>
        <ScrollToContext value={scrollTo}>{children}</ScrollToContext>
      </View>
    </ScrollView>
  );
}

export interface Focusable {
  focus(): void;
}

/** Gives a control that takes no text the `focus()` of one that does: it scrolls the screen to it. */
export function ScrollTarget({ ref, children }: { ref: Ref<Focusable>; children: ReactNode }): ReactElement {
  const view = useRef<View>(null);
  const scrollTo = useContext(ScrollToContext);
  useImperativeHandle(ref, () => ({ focus: () => scrollTo?.(view.current) }), [scrollTo]);
  return (
    <View ref={view} collapsable={false}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  body: { flexGrow: 1, gap: spacing.gap, padding: spacing.page, paddingTop: spacing.xs },
});
