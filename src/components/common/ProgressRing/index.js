import Svg, {Circle} from 'react-native-svg';
import {colors, sizes} from '../../../theme';

const CIRCLE = {cx: 12, cy: 12, r: 10, fill: 'none', strokeWidth: 2.5};
const CIRCUMFERENCE = 2 * Math.PI * CIRCLE.r;
// A visible arc shows that the work has been accepted.
const MIN_FRACTION = 0.06;

/** An icon-sized ring that is filled to `fraction`. A nearby text or label must state the value. */
export default function ProgressRing({fraction, size = sizes.iconLarge}) {
  const arcLength = Math.max(fraction, MIN_FRACTION) * CIRCUMFERENCE;
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <Circle {...CIRCLE} stroke={colors.inputBorder} />
      <Circle
        {...CIRCLE}
        stroke={colors.accentLight}
        strokeDasharray={[arcLength, CIRCUMFERENCE]}
        strokeLinecap="round"
        transform="rotate(-90 12 12)"
      />
    </Svg>
  );
}
