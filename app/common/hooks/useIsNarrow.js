import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 340;

/** Returns true on a small phone, and on a wider one whose large text leaves as little room. */
export default function useIsNarrow() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
