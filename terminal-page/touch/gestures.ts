export interface Point {
  clientX: number;
  clientY: number;
}

export interface GestureListener {
  tap(point: Point): void;
  longPress(point: Point): void;
  /** The finger moves on after a long press. */
  drag(point: Point): void;
  pinchStart(): void;
  /** `scale` compares the fingers' distance with what it was at the start. */
  pinch(scale: number): void;
}

type Gesture =
  | { kind: 'none' }
  | { kind: 'pressing'; start: Point }
  | { kind: 'holding'; start: Point }
  | { kind: 'dragging' }
  | { kind: 'pinching'; startDistance: number };

const LONG_PRESS_MS = 450;
const WOBBLE_PX = 10;

/** Tells gestures apart. A plain drag is left to xterm.js, which scrolls. */
export function listenForGestures(element: HTMLElement, listener: GestureListener): void {
  let gesture: Gesture = { kind: 'none' };
  let timer: number | undefined;

  function become(next: Gesture): void {
    clearTimeout(timer);
    gesture = next;
  }

  function press(start: Point): void {
    become({ kind: 'pressing', start });
    timer = window.setTimeout(() => {
      become({ kind: 'holding', start });
      listener.longPress(start);
    }, LONG_PRESS_MS);
  }

  element.addEventListener('touchstart', event => {
    const [first, second] = fingers(event);
    if (!first) return;
    if (!second) return press(first);
    become({ kind: 'pinching', startDistance: distance(first, second) });
    listener.pinchStart();
  });

  element.addEventListener('touchmove', event => {
    const [first, second] = fingers(event);
    if (!first) return;
    if ('start' in gesture && distance(first, gesture.start) > WOBBLE_PX) {
      become({ kind: gesture.kind === 'holding' ? 'dragging' : 'none' });
    }
    if (gesture.kind === 'none') return;
    event.stopPropagation();
    if (gesture.kind === 'dragging') listener.drag(first);
    if (gesture.kind === 'pinching' && second) {
      listener.pinch(distance(first, second) / gesture.startDistance);
    }
  });

  element.addEventListener('touchend', event => {
    // Otherwise the browser follows with mouse events of its own, which take the focus away.
    event.preventDefault();
    if (gesture.kind === 'pressing') listener.tap(gesture.start);
    become({ kind: 'none' });
  });

  element.addEventListener('touchcancel', () => become({ kind: 'none' }));
}

// Safari reuses its Touch objects, so their positions are copied.
function fingers(event: TouchEvent): Point[] {
  return Array.from(event.touches, ({ clientX, clientY }) => ({ clientX, clientY }));
}

function distance(from: Point, to: Point): number {
  return Math.hypot(from.clientX - to.clientX, from.clientY - to.clientY);
}
