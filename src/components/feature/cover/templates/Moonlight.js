import range from 'lodash/range';
import {Circle, Path} from 'react-native-svg';
import Gradient from '../../../common/Gradient';
import {SleeveShapes, SleeveTitle} from '../Sleeve';
import buildCirclePath from './buildCirclePath';

// Multipliers with no common period scatter the stars.
const STARS_PATH = range(34)
  .map(index =>
    buildCirclePath(
      (index * 37.3 + 5) % 100,
      ((index * index * 7.7) % 42) + 3,
      0.16 + (index % 3) * 0.11,
    ),
  )
  .join('');
const MOON = {cx: 70, cy: 26};

export default function Moonlight({palette, title}) {
  return (
    <>
      <Gradient
        colors={[palette.dark, palette.primary, palette.secondary]}
        locations={[0, 0.42, 0.62]}
        direction="vertical"
      />
      <SleeveShapes>
        <Path d={STARS_PATH} fill={palette.light} />
        <Circle {...MOON} r={19} fill={palette.light} fillOpacity={0.06} />
        <Circle {...MOON} r={14} fill={palette.light} fillOpacity={0.1} />
        <Circle {...MOON} r={9.5} fill={palette.light} />
        <Path
          d="M0 54Q16 42 34 52T68 55T100 51V100H0Z"
          fill={palette.primary}
        />
        <Path
          d="M0 60Q22 67 48 59T100 61V100H0Z"
          fill={palette.dark}
          fillOpacity={0.5}
        />
        <Path d="M0 66Q24 59 52 66T100 66V100H0Z" fill={palette.dark} />
      </SleeveShapes>
      <SleeveTitle
        text={title}
        box={[8, 72, 84, 22]}
        align="center"
        maxFontSize={12}
        color={palette.light}
      />
    </>
  );
}
