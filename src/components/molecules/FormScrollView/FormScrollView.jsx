import { useEffect, useImperativeHandle, useRef } from 'react';
import { Keyboard, ScrollView, TextInput } from 'react-native';

// Room for the hint or the error under the input.
const INPUT_MARGIN = 48;

/** A ScrollView that brings the focused input into view above the keyboard. */
export function FormScrollView({ ref, ...scrollViewProps }) {
  const scrollViewRef = useRef(null);
  const viewport = useRef({ offsetY: 0, height: 0 });
  useImperativeHandle(ref, () => scrollViewRef.current, []);

  useEffect(() => {
    function scrollToInput(_left, top, _width, height) {
      const offsetY = Math.min(
        top,
        top + height + INPUT_MARGIN - viewport.current.height,
      );
      if (offsetY > viewport.current.offsetY) {
        scrollViewRef.current.scrollTo({ y: offsetY });
      }
    }

    // measureLayout skips its callback for an input outside this ScrollView.
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        scrollViewRef.current.getInnerViewRef(),
        scrollToInput,
      );
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onScroll={event => {
        viewport.current.offsetY = event.nativeEvent.contentOffset.y;
      }}
      onLayout={event => {
        viewport.current.height = event.nativeEvent.layout.height;
      }}
      {...scrollViewProps}
    />
  );
}
