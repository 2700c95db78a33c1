import range from 'lodash/range';
import {Path, Rect} from 'react-native-svg';
import Gradient from '../../../common/Gradient';
import {SleeveShapes, SleeveTitle} from '../Sleeve';

const HORIZON = 76;
const SUN = {cx: 50, cy: 67, radius: 27};
// The top and bottom edge of each band of the sun.
const SUN_BANDS = [
  [40, 55],
  [55.7, 60],
  [61.1, 64.6],
  [66.2, 69],
  [71, 73.2],
];

function buildBandPath([top, bottom]) {
  const {cx, cy, radius} = SUN;
  const [topReach, bottomReach] = [top, bottom].map(y =>
    Math.sqrt(radius ** 2 - (y - cy) ** 2),
  );
  const arc = `A${radius} ${radius} 0 0 1`;
  return `M${cx + topReach} ${top}${arc} ${cx + bottomReach} ${bottom}H${cx - bottomReach}${arc} ${cx - topReach} ${top}Z`;
}

const SUN_PATHS = SUN_BANDS.map(buildBandPath);
const GRID_PATH = [
  ...range(6).map(index => `M0 ${HORIZON + index * (1.2 + index * 0.65)}H100`),
  ...range(17).map(
    index => `M${2 + index * 6} ${HORIZON}L${index * 20 - 110} 100`,
  ),
].join('');

export default function Sunset({palette, title}) {
  return (
    <>
      <Gradient
        colors={[palette.dark, palette.primary, palette.secondary]}
        locations={[0.15, 0.6, HORIZON / 100]}
        direction="vertical"
      />
      <SleeveShapes>
        {SUN_PATHS.map((path, index) => (
          <Path
            key={path}
            d={path}
            fill={palette.light}
            fillOpacity={1 - index * 0.1}
          />
        ))}
        <Rect
          y={HORIZON}
          width={100}
          height={100 - HORIZON}
          fill={palette.dark}
        />
        <Path d={GRID_PATH} stroke={palette.secondary} strokeWidth={0.3} />
      </SleeveShapes>
      <SleeveTitle
        text={title.toUpperCase()}
        box={[7, 7, 86, 28]}
        align="center"
        maxFontSize={16}
        color={palette.light}
      />
    </>
  );
}
