import {Path} from 'react-native-svg';
import createRange from '../../../../utils/createRange';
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
  const circles = createRange(count).map(index =>
    buildCirclePath(cx, cy, innerRadius + index * gap),
  );
  return <Path d={circles.join('')} fill="none" {...strokeProps} />;
}
