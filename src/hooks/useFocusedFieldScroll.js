import {useRef} from 'react';

// The room that an input's label needs above it, and its error message below it.
const LABEL_HEIGHT = 32;
const ERROR_HEIGHT = 72;
const SCROLL_EVENT_THROTTLE_MS = 16;

/**
 * Returns Screen props that keep the focused input in view with its label and error, also when the
 * keyboard opens. The platforms reveal at most the input itself.
 */
export default function useFocusedFieldScroll() {
  const scrollRef = useRef(null);
  const state = useRef({input: null, offset: 0, viewportHeight: 0}).current;

  function scrollToInput(left, top, width, height) {
    const minOffset = top + height + ERROR_HEIGHT - state.viewportHeight;
    const offset = Math.min(
      Math.max(state.offset, minOffset),
      top - LABEL_HEIGHT,
    );
    if (offset !== state.offset) {
      scrollRef.current?.scrollTo({y: offset});
    }
  }

  function revealInput() {
    if (state.input?.isConnected && state.viewportHeight > 0) {
      state.input.measureLayout(
        scrollRef.current.getInnerViewRef(),
        scrollToInput,
      );
    }
  }

  return {
    scrollRef,
    scrollEventThrottle: SCROLL_EVENT_THROTTLE_MS,
    onContentSizeChange: revealInput,
    onScroll({nativeEvent}) {
      state.offset = nativeEvent.contentOffset.y;
    },
    onLayout({nativeEvent}) {
      state.viewportHeight = nativeEvent.layout.height;
      revealInput();
    },
    // Focus events bubble from every control, but only a text input has isFocused.
    onFocus({target}) {
      state.input = target.isFocused ? target : null;
      revealInput();
    },
    onBlur() {
      state.input = null;
    },
  };
}
