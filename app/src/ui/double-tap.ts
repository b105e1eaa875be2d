import type { GestureResponderEvent } from 'react-native';

const DOUBLE_TAP = { withinMs: 400, withinPoints: 24 };

interface Spot {
  x: number;
  y: number;
}

type Box = Spot & { width: number; height: number };

let lastTouch: (Spot & { isSecond: boolean }) | undefined;
let lastPress: { control: string; at: number; box: Box | undefined } | undefined;

export function noteTouch({ nativeEvent }: GestureResponderEvent): void {
  const { pageX: x, pageY: y } = nativeEvent.changedTouches[0] ?? nativeEvent;
  const isSecond =
    lastTouch !== undefined &&
    isJustAfterPress() &&
    Math.hypot(x - lastTouch.x, y - lastTouch.y) < DOUBLE_TAP.withinPoints;
  // Two neighbouring keys may be tapped as quickly, but the second is not where the first was.
  lastTouch = { x, y, isSecond: isSecond && holds(lastPress?.box, { x, y }) };
}

function holds(box: Box | undefined, { x, y }: Spot): boolean {
  return !box || (x > box.x && x < box.x + box.width && y > box.y && y < box.y + box.height);
}

/**
 * False for the second half of a double tap, if the first was on something else: a sheet, a screen
 * or the next row has come under the finger meanwhile. One control may be pressed at any speed.
 */
export function admitPress(control: string, event: GestureResponderEvent | undefined): boolean {
  // A browser counts a mouse's clicks by the system's own setting.
  const clicks = (event?.nativeEvent as { detail?: number } | undefined)?.detail ?? 0;
  const isSecond = clicks > 1 || lastTouch?.isSecond;
  if (lastTouch) lastTouch.isSecond = false;
  if (isSecond && lastPress?.control !== control) return false;
  const pressed = event?.currentTarget as { getBoundingClientRect?: () => Box } | undefined;
  lastPress = { control, at: performance.now(), box: pressed?.getBoundingClientRect?.() };
  return true;
}

export function isJustAfterPress(): boolean {
  return performance.now() - (lastPress?.at ?? 0) < DOUBLE_TAP.withinMs;
}
