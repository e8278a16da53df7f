import useIsNarrow from '../../common/hooks/useIsNarrow.js';

const REGULAR_LAYOUT = { thumbnailSize: 104, titleLineCount: 2 };
const NARROW_LAYOUT = { thumbnailSize: 72, titleLineCount: 3 };

/** Returns a card's `{ thumbnailSize, titleLineCount }`, which favour the text when it has little room. */
export default function useCardLayout() {
  return useIsNarrow() ? NARROW_LAYOUT : REGULAR_LAYOUT;
}
