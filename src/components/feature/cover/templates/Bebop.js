import {G, Rect} from 'react-native-svg';
import {SleeveImprint, SleeveShapes, SleeveTitle} from '../Sleeve';

const BARS = [
  {length: 40, color: 'primary'},
  {length: 56, color: 'secondary'},
  {length: 33, color: 'primary'},
  {length: 62, color: 'light'},
  {length: 47, color: 'primary'},
  {length: 28, color: 'secondary'},
  {length: 66, color: 'primary'},
  {length: 52, color: 'secondary'},
];

export default function Bebop({palette, title}) {
  return (
    <>
      <SleeveShapes backgroundColor={palette.dark}>
        <G transform="skewY(-9)">
          {BARS.map(({length, color}, index) => (
            <Rect
              key={index}
              x={7 + index * 11}
              width={9}
              height={length}
              fill={palette[color]}
            />
          ))}
        </G>
      </SleeveShapes>
      <SleeveTitle
        text={title}
        box={[7, 58, 86, 30]}
        justify="flex-end"
        maxFontSize={19}
        color={palette.light}
      />
      <SleeveImprint
        texts={['HIGH FIDELITY', 'STEREO']}
        top={91}
        color={palette.secondary}
      />
    </>
  );
}
