import type { GestureResponderEvent } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 500;
const DOUBLE_TAP_RADIUS = 32;

interface Touch {
  controlId: string;
  x: number;
  y: number;
  timeMs: number;
}

let lastAcceptedTouch: Touch | null = null;

/**
 * Numb fingers often tap twice, and the first tap can bring another control under the finger: a
 * confirmation, the next screen or the next row. Returns false for a touch that is such a second
 * tap. Repeated taps on one control are accepted.
 */
export function acceptTouch(controlId: string, { nativeEvent }: GestureResponderEvent): boolean {
  const touch = {
    controlId,
    x: nativeEvent.pageX,
    y: nativeEvent.pageY,
    timeMs: nativeEvent.timestamp,
  };
  const isStray =
    lastAcceptedTouch !== null &&
    lastAcceptedTouch.controlId !== controlId &&
    Math.abs(touch.timeMs - lastAcceptedTouch.timeMs) < DOUBLE_TAP_INTERVAL_MS &&
    Math.hypot(touch.x - lastAcceptedTouch.x, touch.y - lastAcceptedTouch.y) < DOUBLE_TAP_RADIUS;
  if (!isStray) lastAcceptedTouch = touch;
  return !isStray;
}
