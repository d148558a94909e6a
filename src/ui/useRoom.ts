import { useWindowDimensions } from 'react-native';

const NARROW_BELOW = 260;
const SHORT_BELOW = 480;

interface Room {
  /** A picture beside the text would make words break. */
  isNarrow: boolean;
  /** Whatever stayed in place would leave too little for what scrolls. */
  isShort: boolean;
}

/** How much the window holds at the user's text size. */
export function useRoom(): Room {
  const { width, height, fontScale } = useWindowDimensions();
  return { isNarrow: width / fontScale < NARROW_BELOW, isShort: height / fontScale < SHORT_BELOW };
}
