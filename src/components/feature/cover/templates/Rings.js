import {Circle, G} from 'react-native-svg';
import createRange from '../../../../utils/createRange';

/** Concentric circles around `cx`, `cy`. Other props style their strokes. */
export default function Rings({
  cx,
  cy,
  innerRadius,
  gap,
  count,
  ...strokeProps
}) {
  return (
    <G fill="none" {...strokeProps}>
      {createRange(count).map(index => (
        <Circle key={index} cx={cx} cy={cy} r={innerRadius + index * gap} />
      ))}
    </G>
  );
}
