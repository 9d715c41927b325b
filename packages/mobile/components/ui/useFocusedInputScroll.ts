import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';
import {
  Keyboard,
  TextInput,
  type ScrollView,
  type ScrollViewProps,
  type View,
} from 'react-native';

import { spacing } from '../../constants/theme';

interface FocusedInputScrollProps extends Pick<
  ScrollViewProps,
  'innerViewRef' | 'onLayout' | 'onScroll' | 'scrollEventThrottle'
> {
  ref: RefObject<ScrollView | null>;
}

/** Leaves room for the hint or error under the input. */
const BOTTOM_MARGIN = spacing.xxxl;

/**
 * Returns the props that make a `ScrollView` reveal its focused input once the keyboard has
 * shrunk it. iOS shrinks it before `keyboardDidShow`, and Android after.
 */
export function useFocusedInputScroll(): FocusedInputScrollProps {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewportHeightRef = useRef(0);
  const offsetRef = useRef(0);

  function revealFocusedInput(): void {
    if (!contentRef.current) return;
    // The callback is not called for an input of another screen or of a sheet.
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const minOffset = Math.min(top, top + height + BOTTOM_MARGIN - viewportHeightRef.current);
        if (minOffset > offsetRef.current) scrollViewRef.current?.scrollTo({ y: minOffset });
      },
      () => undefined,
    );
  }

  const handleKeyboardShow = useEffectEvent(revealFocusedInput);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => handleKeyboardShow());
    return () => subscription.remove();
  }, []);

  return {
    ref: scrollViewRef,
    innerViewRef: contentRef as RefObject<View>,
    scrollEventThrottle: 100,
    onLayout(event) {
      viewportHeightRef.current = event.nativeEvent.layout.height;
      if (Keyboard.isVisible()) revealFocusedInput();
    },
    onScroll(event) {
      offsetRef.current = event.nativeEvent.contentOffset.y;
    },
  };
}
