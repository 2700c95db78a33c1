import range from 'lodash/range';
import {Path} from 'react-native-svg';
import buildCirclePath from './buildCirclePath';

/** Concentric circles around `cx`, `cy`. Other props style their strokes. */
export default function Rings({
  cx,
  cy,
  innerRadius,
  gap,
  count,
  ...strokeProps
}) {
  const circles = range(count).map(index =>
    buildCirclePath(cx, cy, innerRadius + index * gap),
  );
  return <Path d={circles.join('')} fill="none" {...strokeProps} />;
}
