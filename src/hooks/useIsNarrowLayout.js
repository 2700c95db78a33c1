import {useWindowDimensions} from 'react-native';

/** True if the window, measured at the user's text size, is narrower than `minWidth` points. */
export default function useIsNarrowLayout(minWidth) {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < minWidth;
}
