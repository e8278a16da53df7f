import { useRef, useState } from 'react';

import { spacing } from '../../common/theme.js';

// Leaves room for the heading of the field's section.
const TOP_CLEARANCE = spacing.xxl + spacing.lg;

function measureTop(view, ancestor) {
  return new Promise((resolve) => view.measureLayout(ancestor, (left, top) => resolve(top)));
}

/**
 * Scrolls a form to its topmost invalid field. scrollViewRef and contentRef go to the scroll view
 * and its only child, and `anchors` to the FieldAnchorContext around the fields.
 */
export default function useErrorScroll() {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const [anchors] = useState(() => new Map());

  // Returns no promise: react-hook-form would wait for it before showing the errors.
  function scrollToFirstError(errorsByName) {
    const views = Object.keys(errorsByName).flatMap((name) => anchors.get(name) ?? []);
    if (views.length === 0) return;
    Promise.all(views.map((view) => measureTop(view, contentRef.current))).then((tops) => {
      scrollViewRef.current?.scrollTo({ y: Math.max(0, Math.min(...tops) - TOP_CLEARANCE) });
    });
  }

  return { scrollViewRef, contentRef, anchors, scrollToFirstError };
}
