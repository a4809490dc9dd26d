import { useEffect, useRef, type RefObject } from 'react';
import { Keyboard, TextInput, type ScrollView } from 'react-native';
import { spacing } from '../../styles/tokens';

/** Room for the hint or error below an input. */
const INPUT_MARGIN = spacing.xxl;

function scrollToFocusedInput(scrollView: ScrollView): void {
  const viewport = scrollView.getNativeScrollRef();
  const input = TextInput.State.currentlyFocusedInput();
  if (!viewport || !input) {
    return;
  }
  // `measureLayout` ignores the scroll offset, and reports nothing for another screen's input.
  input.measureLayout(viewport, (_x, contentY, _width, inputHeight) => {
    const requiredHeight = inputHeight + INPUT_MARGIN;
    viewport.measureInWindow((_viewportX, viewportY, _viewportWidth, viewportHeight) => {
      input.measureInWindow((_inputX, inputY) => {
        const isCovered = inputY + requiredHeight > viewportY + viewportHeight;
        if (isCovered && requiredHeight <= viewportHeight) {
          scrollView.scrollTo({ y: contentY + requiredHeight - viewportHeight });
        }
      });
    });
  });
}

/** Returns the ref of a scroll view. iOS does not scroll to the input when the view shrinks. */
export function useFocusedInputScroll(): RefObject<ScrollView | null> {
  const scrollViewRef = useRef<ScrollView>(null);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (scrollViewRef.current) {
        scrollToFocusedInput(scrollViewRef.current);
      }
    });
    return () => subscription.remove();
  }, []);
  return scrollViewRef;
}
