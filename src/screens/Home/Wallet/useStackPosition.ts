import { useEffect, useMemo, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { clamp, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** How far a finger travels to bring the next card to the front. */
const DRAG_PER_CARD = 110;
/** How many seconds of its speed a flick carries on for. */
const CARRY = 0.12;

/** Which card is in front, moved by dragging or by `show`. Reduced motion skips the glide. */
export function useStackPosition(count: number) {
  const last = count - 1;
  const [chosen, show] = useState(0);
  const [dragging, setDragging] = useState(false);
  const front = Math.min(chosen, last);
  const position = useSharedValue(0);

  useEffect(() => {
    if (!dragging) {
      position.set(withTiming(front, { duration: 240 }));
    }
  }, [position, front, dragging]);

  const drag = useMemo(
    () =>
      Gesture.Pan()
        .activeOffsetY([-10, 10])
        .onStart(() => scheduleOnRN(setDragging, true))
        .onChange(({ changeY }) => {
          const from = position.get();
          const to = clamp(from + changeY / DRAG_PER_CARD, 0, last);
          position.set(to);
          if (Math.round(to) !== Math.round(from)) {
            scheduleOnRN(show, Math.round(to));
          }
        })
        .onEnd(({ velocityY }) => {
          const carried = clamp((velocityY * CARRY) / DRAG_PER_CARD, -1, 1);
          scheduleOnRN(
            show,
            clamp(Math.round(position.get() + carried), 0, last),
          );
          scheduleOnRN(setDragging, false);
        }),
    [position, last],
  );

  return { front, position, dragging, drag, show };
}
