import {gradients} from '../../../theme';
import Gradient from '../Gradient';

const LOCATIONS = [0, 0.2, 0.4, 0.55, 0.75, 1];
// Perpendicular to the top-left to bottom-right diagonal of a 9:19.5 screen.
const START = {x: -0.32, y: 0.68};
const END = {x: 1.32, y: 0.32};

/** The warm diagonal glow behind every screen. */
export default function Backdrop({opacity = 0.2}) {
  return (
    <Gradient
      colors={gradients.backdrop}
      locations={LOCATIONS}
      start={START}
      end={END}
      style={{opacity}}
    />
  );
}
