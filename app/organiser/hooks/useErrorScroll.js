import { useEffect, useReducer, useRef, useState } from 'react';

import { spacing } from '../../common/theme.js';

// Leaves room for the heading of the field's section.
const TOP_CLEARANCE = spacing.xxl + spacing.lg;

function measureTop(view, ancestor) {
  return new Promise((resolve) => view.measureLayout(ancestor, (left, top) => resolve(top)));
}

/** Scrolls `form` to its topmost invalid field. The other results are props of AnchoredScrollView. */
export default function useErrorScroll(form) {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const [anchors] = useState(() => new Map());
  const [requestCount, scrollToFirstError] = useReducer((count) => count + 1, 0);

  // An effect, because the fields move when an error above them appears or disappears.
  useEffect(() => {
    const invalidNames = [...anchors.keys()].filter((name) => form.getFieldState(name).invalid);
    if (invalidNames.length === 0) return;
    const measurements = invalidNames.map((name) =>
      measureTop(anchors.get(name), contentRef.current),
    );
    Promise.all(measurements).then((tops) => {
      scrollViewRef.current?.scrollTo({ y: Math.max(0, Math.min(...tops) - TOP_CLEARANCE) });
    });
  }, [anchors, form, requestCount]);

  return { scrollViewRef, contentRef, anchors, scrollToFirstError };
}
