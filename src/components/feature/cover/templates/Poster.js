import range from 'lodash/range';
import {Path} from 'react-native-svg';
import {SleeveShapes, SleeveTitle} from '../Sleeve';
import buildCirclePath from './buildCirclePath';

const DOT_PITCH = 5;
const DOTS_PER_ROW = 21;
const ROW_COUNT = 20;

/** Returns one row of a halftone whose dots grow towards the bottom edge. */
function buildRowPath(rowIndex) {
  const radius = (rowIndex + 1) / 8;
  const y = 100 - ((ROW_COUNT - 1 - rowIndex) * DOT_PITCH) / 2;
  return range(DOTS_PER_ROW)
    .map(index => (index + (rowIndex % 2) / 2) * DOT_PITCH)
    .map(x => buildCirclePath(x, y, radius))
    .join('');
}

const HALFTONE_PATH = range(ROW_COUNT).map(buildRowPath).join('');

export default function Poster({palette, title}) {
  return (
    <>
      <SleeveShapes backgroundColor={palette.secondary}>
        <Path d={HALFTONE_PATH} fill={palette.primary} />
      </SleeveShapes>
      <SleeveTitle
        text={title.toUpperCase()}
        box={[6, 6, 90, 68]}
        justify="flex-start"
        maxFontSize={32}
        color={palette.dark}
      />
    </>
  );
}
