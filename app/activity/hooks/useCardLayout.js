import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 340;
const REGULAR_LAYOUT = { thumbnailSize: 104, titleLineCount: 2 };
const NARROW_LAYOUT = { thumbnailSize: 72, titleLineCount: 3 };

/** Returns a card's `{ thumbnailSize, titleLineCount }`, which favour the text when it has little room. */
export default function useCardLayout() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH ? NARROW_LAYOUT : REGULAR_LAYOUT;
}
