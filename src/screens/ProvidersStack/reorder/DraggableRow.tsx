import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Card } from '../../../components/common/Card';
import { Icon } from '../../../components/common/Icon';
import { Row } from '../../../components/common/Row';
import { MIN_TOUCH_SIZE, spacing } from '../../../styles/tokens';
import { moveId } from './moveId';
import type { DragScroll } from './useDragScroll';

const TIMING = { duration: 160 };
const DRAG_SCALE = 1.02;

interface DraggableRowProps {
  id: string;
  /** The ids in the order on screen, which changes during a drag. */
  visibleOrder: SharedValue<string[]>;
  /** The distance between the tops of two rows. */
  rowPitch: number;
  dragScroll: DragScroll;
  onMeasure: (rowPitch: number) => void;
  onDrop: (orderedIds: string[]) => void;
  children: ReactNode;
}

export function DraggableRow({
  id,
  visibleOrder,
  rowPitch,
  dragScroll: { pointerY, scrollOffset },
  onMeasure,
  onDrop,
  children,
}: DraggableRowProps): ReactElement {
  /** The row's offset in the list minus the pointer's position in the scrolled content. */
  const grabOffset = useSharedValue(0);
  const dragOffset = useSharedValue<number | null>(null);

  const followPointer = (y: number): void => {
    'worklet';
    const maxOffset = (visibleOrder.get().length - 1) * rowPitch;
    const offset = clamp(y + scrollOffset.get() + grabOffset.get(), 0, maxOffset);
    const index = Math.round(offset / rowPitch);
    dragOffset.set(offset);
    if (index !== visibleOrder.get().indexOf(id)) {
      visibleOrder.set(moveId(visibleOrder.get(), id, index));
    }
  };

  const gesture = usePanGesture({
    // Activates before the scroll view, which needs a longer movement.
    minDistance: 0,
    onActivate: ({ absoluteY }) => {
      'worklet';
      grabOffset.set(visibleOrder.get().indexOf(id) * rowPitch - absoluteY - scrollOffset.get());
    },
    onUpdate: ({ absoluteY }) => {
      'worklet';
      pointerY.set(absoluteY);
      followPointer(absoluteY);
    },
    onDeactivate: () => {
      'worklet';
      pointerY.set(null);
      dragOffset.set(null);
      scheduleOnRN(onDrop, visibleOrder.get());
    },
  });

  // A resting pointer sends no update while the list scrolls below it.
  useAnimatedReaction(
    () => scrollOffset.get(),
    () => {
      const y = pointerY.get();
      if (y !== null && dragOffset.get() !== null) {
        followPointer(y);
      }
    },
  );

  const animatedStyle = useAnimatedStyle(() => {
    const offset = dragOffset.get();
    return {
      zIndex: offset === null ? 0 : 1,
      transform: [
        { translateY: offset ?? withTiming(visibleOrder.get().indexOf(id) * rowPitch, TIMING) },
        { scale: withTiming(offset === null ? 1 : DRAG_SCALE, TIMING) },
      ],
    };
  });

  return (
    <Animated.View style={[styles.row, { minHeight: rowPitch }, animatedStyle]}>
      <Card style={styles.card}>
        <Row gap="xs" onLayout={event => onMeasure(event.nativeEvent.layout.height + spacing.sm)}>
          <GestureDetector gesture={gesture}>
            <View testID="drag-handle" collapsable={false} style={styles.handle}>
              <Icon name="reorder-three" size={26} color="textMuted" />
            </View>
          </GestureDetector>
          {children}
        </Row>
      </Card>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: { position: 'absolute', top: 0, left: 0, right: 0, paddingBottom: spacing.sm },
  card: { flexGrow: 1, justifyContent: 'center', padding: 0, paddingRight: spacing.xs },
  handle: {
    width: MIN_TOUCH_SIZE,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
