import range from 'lodash/range';
import {Circle, Path} from 'react-native-svg';
import {SleeveImprint, SleeveShapes, SleeveTitle} from '../Sleeve';

const RAY_COUNT = 18;
// A wedge of 180 / RAY_COUNT degrees from the centre.
const RAY_PATH = 'M50 50L43 -30H57Z';

export default function Single({palette, title}) {
  return (
    <>
      <SleeveShapes backgroundColor={palette.primary}>
        {range(RAY_COUNT).map(index => (
          <Path
            key={index}
            d={RAY_PATH}
            fill={palette.secondary}
            transform={`rotate(${(index * 360) / RAY_COUNT} 50 50)`}
          />
        ))}
        <Circle cx={50} cy={50} r={39} fill={palette.dark} />
        <Circle cx={50} cy={50} r={36} fill={palette.light} />
        <Circle
          cx={50}
          cy={50}
          r={34}
          fill="none"
          stroke={palette.primary}
          strokeWidth={0.4}
        />
      </SleeveShapes>
      <SleeveImprint texts={['KEEPSONG']} top={24} color={palette.primary} />
      <SleeveTitle
        text={title}
        box={[23, 32, 54, 36]}
        align="center"
        maxFontSize={15}
        color={palette.dark}
      />
      <SleeveImprint texts={['45 RPM']} top={72} color={palette.primary} />
    </>
  );
}
