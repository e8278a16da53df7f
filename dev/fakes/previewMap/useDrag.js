import { useState } from 'react';

const NO_OFFSET = { x: 0, y: 0 };
const MAX_TAP_DISTANCE = 5;

/** Returns the `offset` of the drag in progress, and the DOM `handlers` that track it. */
export default function useDrag({ onDragEnd, onTap }) {
  const [drag, setDrag] = useState(null);
  const getDragOffset = (event) => ({
    x: event.clientX - drag.startX,
    y: event.clientY - drag.startY,
  });

  const handlers = {
    onPointerDown(event) {
      event.stopPropagation();
      event.currentTarget.setPointerCapture(event.pointerId);
      setDrag({ startX: event.clientX, startY: event.clientY, offset: NO_OFFSET });
    },
    onPointerMove(event) {
      if (drag && onDragEnd) setDrag({ ...drag, offset: getDragOffset(event) });
    },
    onPointerUp(event) {
      if (!drag) return;
      const offset = getDragOffset(event);
      setDrag(null);
      if (Math.hypot(offset.x, offset.y) > MAX_TAP_DISTANCE) onDragEnd?.(offset);
      else onTap?.(event);
    },
    onPointerCancel: () => setDrag(null),
  };
  return { offset: drag?.offset ?? NO_OFFSET, handlers };
}
