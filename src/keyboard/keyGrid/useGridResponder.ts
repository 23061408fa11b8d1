import { useRef } from 'react';
import type {
  GestureResponderEvent,
  GestureResponderHandlers,
  LayoutChangeEvent,
} from 'react-native';

import type { Point } from '@/domain/layouts/touch/gridGeometry';
import type { Pointer, TouchTracker } from '@/domain/layouts/touch/touchTracker';

interface GridResponderProps extends GestureResponderHandlers {
  onLayout(event: LayoutChangeEvent): void;
}

/** Returns the view props that forward every pointer to `tracker` in the grid's coordinates. */
export function useGridResponder(
  tracker: TouchTracker,
  onWidthChange: (width: number) => void,
): GridResponderProps {
  /** The grid's top left corner in page coordinates. */
  const origin = useRef<Point>({ x: 0, y: 0 });
  const layoutTop = useRef(0);

  const getPointers = ({ nativeEvent }: GestureResponderEvent): Pointer[] =>
    nativeEvent.changedTouches.map((touch) => ({
      id: Number(touch.identifier),
      x: touch.pageX - origin.current.x,
      y: touch.pageY - origin.current.y,
      timestampMs: touch.timestamp,
    }));

  const endPointers = (event: GestureResponderEvent): void =>
    getPointers(event).forEach(({ id }) => tracker.endPointer(id));

  return {
    onLayout: ({ nativeEvent: { layout } }) => {
      // The box above the grid can gain a line while overlapping presses keep one gesture alive.
      origin.current.y += layout.y - layoutTop.current;
      layoutTop.current = layout.y;
      onWidthChange(layout.width);
    },
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    // Android reports a correct `locationX` and `locationY` only for a gesture's first pointer.
    onResponderGrant: ({ nativeEvent: { pageX, pageY, locationX, locationY } }) => {
      origin.current = { x: pageX - locationX, y: pageY - locationY };
    },
    onResponderStart: (event) =>
      getPointers(event).forEach((pointer) => tracker.startPointer(pointer)),
    onResponderMove: (event) =>
      getPointers(event).forEach((pointer) => tracker.movePointer(pointer)),
    // A cancelled gesture also fires `onResponderEnd`, with no touches left, but never a release.
    onResponderEnd: (event) => {
      if (event.nativeEvent.touches.length > 0) endPointers(event);
    },
    onResponderRelease: endPointers,
    onResponderTerminate: () => tracker.cancelPress(),
  };
}
