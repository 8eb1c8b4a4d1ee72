import {
  createContext,
  useCallback,
  useContext,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { ScrollView, View, type StyleProp, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { getRevealingOffset, type VerticalSpan } from '@/domain/scrollOffset';

type ScrollIntoView = (view: View | null) => void;

const ScrollIntoViewContext = createContext<ScrollIntoView>(() => undefined);

/** Returns a function that scrolls the enclosing `FieldScrollView`, if any, to one of its views. */
export function useScrollIntoView(): ScrollIntoView {
  return useContext(ScrollIntoViewContext);
}

interface FieldScrollViewProps {
  contentStyle: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The scroll view of a page or sheet, whose fields can ask to be scrolled into view. */
export function FieldScrollView({ contentStyle, children }: FieldScrollViewProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewportRef = useRef<VerticalSpan>({ top: 0, height: 0 });
  const isMotionReduced = useReducedMotion();

  const scrollIntoView = useCallback<ScrollIntoView>(
    (view) => {
      if (!view || !contentRef.current) return;
      view.measureLayout(contentRef.current, (_left, top, _width, height) =>
        scrollViewRef.current?.scrollTo({
          y: getRevealingOffset({ top, height }, viewportRef.current),
          animated: !isMotionReduced,
        }),
      );
    },
    [isMotionReduced],
  );

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        viewportRef.current.top = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        viewportRef.current.height = nativeEvent.layout.height;
      }}
    >
      <View ref={contentRef} collapsable={false} style={contentStyle}>
        <ScrollIntoViewContext value={scrollIntoView}>{children}</ScrollIntoViewContext>
      </View>
    </ScrollView>
  );
}
