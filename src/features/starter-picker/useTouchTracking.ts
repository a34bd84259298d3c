import { Gesture, type ManualGesture, type TouchData } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Point, Size } from './geometry';
import type { Candidate, PickerAction, PickerState } from './pickerState';

/** By pointer id. A lifted finger keeps its last position, where its result is drawn. */
export type Fingers = Record<number, { position: Point; isDown: boolean }>;

export function getCandidatePosition({ pointerId, position }: Candidate, fingers: Fingers): Point {
  'worklet';
  return pointerId === null ? position : (fingers[pointerId]?.position ?? position);
}

function getTouchPosition({ x, y }: TouchData, surface: Size): Point {
  'worklet';
  return { x: x / surface.width, y: y / surface.height };
}

// Inline in the hook, React Compiler would hoist the callback out of the worklet.
function getPointerIds(touches: TouchData[]): number[] {
  'worklet';
  return touches.map(({ id }) => id);
}

/** Pointer ids are reused, so a later touch must not move the ring of a lifted finger. */
function updateFingers(
  fingers: Fingers,
  touches: TouchData[],
  surface: Size,
  isDown: boolean,
): Fingers {
  'worklet';
  const nextFingers = { ...fingers };
  for (const touch of touches) {
    if (fingers[touch.id]?.isDown) {
      nextFingers[touch.id] = { position: getTouchPosition(touch, surface), isDown };
    }
  }
  return nextFingers;
}

/**
 * Tracks movement on the UI thread, and dispatches only when a touch starts or ends. It reads
 * `changedTouches`, because `allTouches` still lists a finger in the event that lifts it.
 */
export function useTouchTracking(
  { mode, phase }: PickerState,
  surface: Size,
  dispatch: (action: PickerAction) => void,
): { gesture: ManualGesture; fingers: SharedValue<Fingers> } {
  const fingers = useSharedValue<Fingers>({});

  const gesture = Gesture.Manual()
    .withTestId('picker-surface')
    .onTouchesDown(({ changedTouches }) => {
      if (phase !== 'collecting') return;
      for (const touch of changedTouches) {
        const position = getTouchPosition(touch, surface);
        if (mode === 'markers') {
          scheduleOnRN(dispatch, { type: 'addMarker', position });
        } else {
          fingers.set({ ...fingers.get(), [touch.id]: { position, isDown: true } });
          scheduleOnRN(dispatch, { type: 'addFinger', pointerId: touch.id, position });
        }
      }
    })
    .onTouchesMove(({ changedTouches }) => {
      fingers.set(updateFingers(fingers.get(), changedTouches, surface, true));
    })
    .onTouchesUp(({ changedTouches, numberOfTouches }, manager) => {
      fingers.set(updateFingers(fingers.get(), changedTouches, surface, false));
      for (const { id } of changedTouches) {
        scheduleOnRN(dispatch, { type: 'removeFinger', pointerId: id });
      }
      // A manual gesture never ends by itself. Ending it with fingers down would cancel them.
      if (numberOfTouches === 0) manager.end();
    })
    .onTouchesCancelled(({ changedTouches }) => {
      fingers.set(updateFingers(fingers.get(), changedTouches, surface, false));
      scheduleOnRN(dispatch, { type: 'cancelFingers', pointerIds: getPointerIds(changedTouches) });
    });

  return { gesture, fingers };
}
