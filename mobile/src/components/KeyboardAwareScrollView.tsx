import { useImperativeHandle, useRef, type Ref } from 'react';
import {
  ScrollView,
  type HostInstance,
  type LayoutChangeEvent,
  type ScrollViewProps,
} from 'react-native';
import { spacing } from '../theme';

export interface KeyboardAwareScrollViewProps extends Omit<
  ScrollViewProps,
  'onBlur' | 'onFocus' | 'onLayout' | 'onScroll'
> {
  ref?: Ref<ScrollView>;
}

function measureBottomY(view: HostInstance): Promise<number> {
  return new Promise((resolve) =>
    view.measureInWindow((_x, y, _width, height) => resolve(y + height)),
  );
}

/** Keeps the focused field in view when the keyboard shortens it, which only Android does natively. */
export function KeyboardAwareScrollView({ ref, ...scrollViewProps }: KeyboardAwareScrollViewProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const focusedFieldRef = useRef<HostInstance>(null);
  const offsetYRef = useRef(0);
  const heightRef = useRef(0);

  useImperativeHandle<ScrollView | null, ScrollView | null>(ref, () => scrollViewRef.current);

  async function scrollToFocusedField() {
    const field = focusedFieldRef.current;
    const container = scrollViewRef.current?.getNativeScrollRef();
    if (!field || !container) return;
    const [fieldBottomY, containerBottomY] = await Promise.all([
      measureBottomY(field),
      measureBottomY(container),
    ]);
    const hiddenHeight = fieldBottomY + spacing.sm - containerBottomY;
    if (hiddenHeight > 0) scrollViewRef.current?.scrollTo({ y: offsetYRef.current + hiddenHeight });
  }

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (layout.height < heightRef.current) void scrollToFocusedField();
    heightRef.current = layout.height;
  }

  return (
    <ScrollView
      {...scrollViewProps}
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      // iOS otherwise clamps the offset to the height from before the keyboard's animation.
      scrollToOverflowEnabled
      onLayout={handleLayout}
      onFocus={({ target }) => (focusedFieldRef.current = target)}
      onBlur={({ target }) => {
        if (focusedFieldRef.current === target) focusedFieldRef.current = null;
      }}
      onScroll={({ nativeEvent }) => (offsetYRef.current = nativeEvent.contentOffset.y)}
    />
  );
}
