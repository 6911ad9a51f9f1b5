import {
  createContext,
  use,
  useCallback,
  useEffect,
  useImperativeHandle,
  useRef,
  type ReactNode,
  type Ref,
  type RefObject,
} from 'react';
import { ScrollView, View } from 'react-native';

/** Each field of a failed save asks at about the same time, and the uppermost wins. */
const GATHER_MS = 60;
const MARGIN = 12;

const RevealContext = createContext<((view: View) => void) | null>(null);

/** Give the ref to a view. When an error appears, the page or sheet around it scrolls it into sight. */
export function useRevealOnError(error: string | undefined): RefObject<View | null> {
  const view = useRef<View>(null);
  const reveal = use(RevealContext);
  useEffect(() => {
    if (error && view.current) reveal?.(view.current);
  }, [error, reveal]);
  return view;
}

interface RevealingScrollProps {
  ref?: Ref<ScrollView>;
  className: string;
  children: ReactNode;
}

export function RevealingScroll({ ref, className, children }: RevealingScrollProps) {
  const scroll = useRef<ScrollView>(null);
  useImperativeHandle(ref, () => scroll.current!, []);
  const content = useRef<View>(null);
  const inSight = useRef({ top: 0, height: 0 });
  const asking = useRef<{ top: number; bottom: number }[]>([]);

  const reveal = useCallback((view: View) => {
    if (!content.current) return;
    view.measureLayout(content.current, (_left, top, _width, height) => {
      if (asking.current.push({ top, bottom: top + height }) > 1) return;
      setTimeout(() => {
        const first = asking.current.splice(0).reduce((a, b) => (b.top < a.top ? b : a));
        const sight = inSight.current;
        if (first.top < sight.top || first.bottom > sight.top + sight.height)
          scroll.current?.scrollTo({ y: Math.max(0, first.top - MARGIN) });
      }, GATHER_MS);
    });
  }, []);

  return (
    <ScrollView
      ref={scroll}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1 }}
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => (inSight.current.top = nativeEvent.contentOffset.y)}
      onLayout={({ nativeEvent }) => (inSight.current.height = nativeEvent.layout.height)}
    >
      <View ref={content} collapsable={false} className={className}>
        <RevealContext value={reveal}>{children}</RevealContext>
      </View>
    </ScrollView>
  );
}
