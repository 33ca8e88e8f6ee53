import {
  createContext,
  use,
  useCallback,
  useEffect,
  useRef,
  type ReactElement,
  type RefObject,
} from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps, type View } from 'react-native';
import { spacing } from '@/constants/theme';
import { useBottomClearance } from '@/hooks/ui/useBottomClearance';

type ViewRef = RefObject<View | null>;

const ScrollIntoViewContext = createContext<((view: ViewRef) => void) | null>(null);

/** A ref for a view that scrolls into sight whenever there is a new `reason`. */
export function useScrollIntoView(reason: string | boolean | undefined): ViewRef {
  const scrollIntoView = use(ScrollIntoViewContext);
  const view = useRef<View>(null);
  useEffect(() => {
    if (reason) scrollIntoView?.(view);
  }, [reason, scrollIntoView]);
  return view;
}

export function ScrollBody(props: Omit<ScrollViewProps, 'onScroll'>): ReactElement {
  const paddingBottom = useBottomClearance();
  const body = useRef<ScrollView>(null);
  const offset = useRef(0);
  const isAsked = useRef(false);

  const scrollIntoView = useCallback((view: ViewRef) => {
    // Of several views that ask at once, the first is the topmost.
    if (isAsked.current) return;
    isAsked.current = true;
    requestAnimationFrame(() => {
      isAsked.current = false;
      body.current?.getNativeScrollRef()?.measureInWindow((_x, top, _width, room) =>
        view.current?.measureInWindow((_x, y, _width, height) => {
          if (y >= top && y + height <= top + room) return;
          const above = Math.max((room - height) / 2, spacing.sm);
          body.current?.scrollTo({ y: offset.current + y - top - above, animated: false });
        }),
      );
    });
  }, []);

  return (
    <ScrollIntoViewContext value={scrollIntoView}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        {...props}
        ref={body}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.y)}
        contentContainerStyle={[styles.content, { paddingBottom }, props.contentContainerStyle]}
      />
    </ScrollIntoViewContext>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.md, paddingTop: spacing.sm },
});
