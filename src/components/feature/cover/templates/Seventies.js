import {Path} from 'react-native-svg';
import {SleeveImprint, SleeveShapes, SleeveTitle} from '../Sleeve';

const STRIPE_COLORS = ['secondary', 'primary', 'dark'];
const STRIPE_WIDTH = 7.5;
// The stripes bend around this point.
const BEND = {x: 48, y: 43, innerRadius: 26};

function buildStripePath(index) {
  const radius = BEND.innerRadius + index * STRIPE_WIDTH;
  return `M${BEND.x + radius} 0V${BEND.y}a${radius} ${radius} 0 0 1 ${-radius} ${radius}H0`;
}

export default function Seventies({palette, title}) {
  return (
    <>
      <SleeveShapes backgroundColor={palette.light}>
        {STRIPE_COLORS.map((color, index) => (
          <Path
            key={color}
            d={buildStripePath(index)}
            fill="none"
            stroke={palette[color]}
            strokeWidth={STRIPE_WIDTH - 0.8}
          />
        ))}
      </SleeveShapes>
      <SleeveTitle
        text={title}
        box={[7, 7, 59, 48]}
        justify="flex-start"
        maxFontSize={18}
        color={palette.dark}
      />
      <SleeveImprint
        texts={['KEEPSONG RECORDS', 'STEREO']}
        top={92}
        color={palette.dark}
      />
    </>
  );
}
