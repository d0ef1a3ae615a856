const WHEEL_PIXELS_PER_DOUBLING = 120;

interface Point {
  clientX: number;
  clientY: number;
}

interface ZoomGestureHandlers {
  onPan: (deltaX: number, deltaY: number) => void;
  onZoom: (factor: number, focalPoint: Point) => void;
}

function getDistance(first: Point, second: Point): number {
  return Math.hypot(first.clientX - second.clientX, first.clientY - second.clientY);
}

/** Reports a drag or the wheel as a pan, and a pinch or Ctrl with the wheel as a zoom. */
export function addZoomGestures(
  element: HTMLElement,
  { onPan, onZoom }: ZoomGestureHandlers,
  signal: AbortSignal,
): void {
  const pointersById = new Map<number, PointerEvent>();

  const addPointer = (event: PointerEvent): void => {
    element.setPointerCapture(event.pointerId);
    pointersById.set(event.pointerId, event);
  };

  const movePointer = (event: PointerEvent): void => {
    const previous = pointersById.get(event.pointerId);
    if (!previous) return;
    pointersById.set(event.pointerId, event);
    const other = [...pointersById.values()].find(pointer => pointer !== event);
    if (other) onZoom(getDistance(event, other) / Math.max(getDistance(previous, other), 1), other);
    else onPan(event.clientX - previous.clientX, event.clientY - previous.clientY);
  };

  const removePointer = (event: PointerEvent): void => void pointersById.delete(event.pointerId);

  const handleWheel = (event: WheelEvent): void => {
    event.preventDefault();
    if (event.ctrlKey) onZoom(2 ** (-event.deltaY / WHEEL_PIXELS_PER_DOUBLING), event);
    else onPan(-event.deltaX, -event.deltaY);
  };

  element.addEventListener('pointerdown', addPointer, { signal });
  element.addEventListener('pointermove', movePointer, { signal });
  element.addEventListener('lostpointercapture', removePointer, { signal });
  element.addEventListener('wheel', handleWheel, { signal, passive: false });
}
