import range from 'lodash/range';
import {Path} from 'react-native-svg';
import {fonts} from '../../../../theme';
import {SleeveImprint, SleeveShapes, SleeveTitle} from '../Sleeve';

const WAVE_COLORS = ['primary', 'secondary', 'light'];
const WAVES_PER_COLOR = 9;

function buildWavePath(index) {
  const start = `M0 ${60 - index * 1.3}`;
  const firstCurve = `C18 ${index * 2.6} 32 ${4 + index * 2.4} 50 ${36 + index * 0.3}`;
  return `${start}${firstCurve}S82 ${78 - index * 2.6} 100 ${22 + index * 1.1}`;
}

const WAVE_PATHS = WAVE_COLORS.map((_, colorIndex) =>
  range(WAVES_PER_COLOR)
    .map(index => buildWavePath(colorIndex * WAVES_PER_COLOR + index))
    .join(''),
);

export default function Waves({palette, title}) {
  return (
    <>
      <SleeveShapes backgroundColor={palette.dark}>
        {WAVE_COLORS.map((color, index) => (
          <Path
            key={color}
            d={WAVE_PATHS[index]}
            fill="none"
            stroke={palette[color]}
            strokeWidth={0.4}
          />
        ))}
      </SleeveShapes>
      <SleeveImprint
        texts={['KEEPSONG EDITIONS']}
        top={6}
        color={palette.secondary}
      />
      <SleeveTitle
        text={title.toUpperCase()}
        box={[10, 69, 80, 23]}
        align="center"
        fontFamily={fonts.regular}
        maxFontSize={7.5}
        color={palette.light}
      />
    </>
  );
}
