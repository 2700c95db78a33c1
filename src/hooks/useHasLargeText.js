import useIsNarrowLayout from './useIsNarrowLayout';

// A 390 pt phone reaches this at 150% text, and a 320 pt phone at about 125%.
const MIN_ROW_WIDTH = 260;

/** True if text is too large, for the window's width, to share a row with other content. */
export default function useHasLargeText() {
  return useIsNarrowLayout(MIN_ROW_WIDTH);
}
