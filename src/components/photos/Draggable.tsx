import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import type { Point } from '../../utils/tileGrid';

/** A shorter touch is a tap, or the start of a scroll. */
export const HOLD_MS = 300;
const GLIDE = { duration: 160 };
const LIFTED_SCALE = 1.06;

interface DraggableProps {
  /** Where it rests. It glides there when this changes. */
  corner: Point;
  side: number;
  enabled: boolean;
  lifted: boolean;
  onDrag: (corner: Point) => void;
  /** With nothing if the drag was interrupted. */
  onDrop: (corner?: Point) => void;
  children: ReactNode;
}

/** A square that follows the finger once it has been held. */
export function Draggable({
  corner,
  side,
  enabled,
  lifted,
  onDrag,
  onDrop,
  children,
}: DraggableProps) {
  const x = useSharedValue(corner.x);
  const y = useSharedValue(corner.y);

  useEffect(() => {
    if (!lifted) {
      x.set(withTiming(corner.x, GLIDE));
      y.set(withTiming(corner.y, GLIDE));
    }
  }, [corner.x, corner.y, lifted, x, y]);

  const cornerAfter = (drag: {
    translationX: number;
    translationY: number;
  }) => ({
    x: corner.x + drag.translationX,
    y: corner.y + drag.translationY,
  });

  const gesture = Gesture.Pan()
    .enabled(enabled)
    .activateAfterLongPress(HOLD_MS)
    .runOnJS(true)
    .onStart(() => onDrag(corner))
    .onUpdate(drag => {
      const moved = cornerAfter(drag);
      x.set(moved.x);
      y.set(moved.y);
      onDrag(moved);
    })
    .onEnd((drag, completed) =>
      onDrop(completed ? cornerAfter(drag) : undefined),
    );

  const placement = useAnimatedStyle(() => ({
    transform: [
      { translateX: x.get() },
      { translateY: y.get() },
      { scale: withTiming(lifted ? LIFTED_SCALE : 1, GLIDE) },
    ],
  }));

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <Animated.View
        style={[
          styles.square,
          { width: side, height: side },
          lifted && styles.lifted,
          placement,
        ]}
      >
        {children}
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  square: { position: 'absolute' },
  lifted: { zIndex: 1 },
});
