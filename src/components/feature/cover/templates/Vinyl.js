import {Circle, G, Path} from 'react-native-svg';
import {artworkColors} from '../../../../theme/covers';
import {SleeveImprint, SleeveShapes, SleeveTitle} from '../Sleeve';
import Rings from './Rings';

const SHEEN_PATH =
  'M0 0L14 -37.5A40 40 0 0 1 30.6 -25.7ZM0 0L-39.4 7A40 40 0 0 1 -38.6 -10.4Z';

export default function Vinyl({palette, title}) {
  return (
    <>
      <SleeveShapes backgroundColor={palette.light}>
        <Circle cx={30} cy={82} r={40} fill={palette.secondary} />
        <Circle cx={48} cy={82} r={40} fill={palette.primary} />
        <G transform="translate(66 82)">
          <Circle r={40} fill={artworkColors.vinyl} />
          <Rings
            cx={0}
            cy={0}
            innerRadius={17}
            gap={1.9}
            count={12}
            stroke={palette.light}
            strokeOpacity={0.2}
            strokeWidth={0.2}
          />
          <Path d={SHEEN_PATH} fill={palette.light} fillOpacity={0.1} />
          <Circle r={13.5} fill={palette.primary} />
          <Circle
            r={10.5}
            fill="none"
            stroke={palette.light}
            strokeWidth={0.3}
          />
          <Circle r={1.5} fill={palette.light} />
        </G>
      </SleeveShapes>
      <SleeveImprint
        texts={['SIDE A', '33 RPM']}
        top={5}
        color={palette.primary}
      />
      <SleeveTitle
        text={title}
        box={[7, 11, 86, 28]}
        maxFontSize={18}
        color={palette.dark}
      />
    </>
  );
}
