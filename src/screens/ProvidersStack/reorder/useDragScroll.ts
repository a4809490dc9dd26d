import type Animated from 'react-native-reanimated';
import {
  clamp,
  measure,
  scrollTo,
  useFrameCallback,
  useScrollOffset,
  useSharedValue,
  type AnimatedRef,
  type SharedValue,
} from 'react-native-reanimated';

const EDGE_HEIGHT = 72;
const MAX_POINTS_PER_MS = 0.6;

export interface DragScroll {
  /** The pointer's position in the window during a drag, and otherwise null. */
  pointerY: SharedValue<number | null>;
  scrollOffset: SharedValue<number>;
}

/** Scrolls while `pointerY` is within `EDGE_HEIGHT` of an edge, faster the nearer it is. */
export function useDragScroll(scrollViewRef: AnimatedRef<Animated.ScrollView>): DragScroll {
  const pointerY = useSharedValue<number | null>(null);
  const scrollOffset = useScrollOffset(scrollViewRef);

  useFrameCallback(({ timeSincePreviousFrame }) => {
    const y = pointerY.get();
    const viewport = y === null ? null : measure(scrollViewRef);
    if (y === null || viewport === null) {
      return;
    }
    const minY = viewport.pageY + EDGE_HEIGHT;
    const maxY = viewport.pageY + viewport.height - EDGE_HEIGHT;
    const speed = clamp((y - clamp(y, minY, maxY)) / EDGE_HEIGHT, -1, 1) * MAX_POINTS_PER_MS;
    if (speed !== 0) {
      const offset = scrollOffset.get() + speed * (timeSincePreviousFrame ?? 0);
      scrollTo(scrollViewRef, 0, Math.max(0, offset), false);
    }
  });

  return { pointerY, scrollOffset };
}
