import { useWindowDimensions } from 'react-native';

const MIN_WIDE_LAYOUT_WIDTH = 340;

/** True on a small phone or with large text, where side-by-side content has to stack. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_WIDE_LAYOUT_WIDTH;
}
