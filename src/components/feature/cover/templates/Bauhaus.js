import {G, Path, Rect} from 'react-native-svg';
import {SleeveShapes, SleeveTitle} from '../Sleeve';
import buildCirclePath from './buildCirclePath';

const TILE_SIZE = 25;
const SHAPES = {
  quarter: 'M0 25A25 25 0 0 1 25 0V25Z',
  leaf: 'M0 0A25 25 0 0 1 25 25A25 25 0 0 1 0 0Z',
  disc: buildCirclePath(12.5, 12.5, 9.5),
  bowls: 'M0 0a12.5 12.5 0 0 0 25 0ZM0 12.5a12.5 12.5 0 0 0 25 0Z',
  triangle: 'M0 0L25 25H0Z',
};
// Each tile is [column, row, shape, shape colour, background colour].
const TILES = [
  [0, 0, 'quarter', 'primary', 'light'],
  [1, 0, 'disc', 'light', 'dark'],
  [2, 0, 'bowls', 'dark', 'secondary'],
  [3, 0, 'leaf', 'light', 'primary'],
  [0, 1, 'bowls', 'light', 'secondary'],
  [1, 1, 'leaf', 'primary', 'light'],
  [2, 1, 'triangle', 'primary', 'dark'],
  [3, 1, 'disc', 'secondary', 'light'],
  [3, 2, 'quarter', 'dark', 'secondary'],
  [3, 3, 'bowls', 'light', 'primary'],
];

export default function Bauhaus({palette, title}) {
  return (
    <>
      <SleeveShapes backgroundColor={palette.dark}>
        {TILES.map(([column, row, shape, color, backgroundColor], index) => (
          <G
            key={index}
            transform={`translate(${column * TILE_SIZE} ${row * TILE_SIZE})`}>
            <Rect
              width={TILE_SIZE}
              height={TILE_SIZE}
              fill={palette[backgroundColor]}
            />
            <Path d={SHAPES[shape]} fill={palette[color]} />
          </G>
        ))}
      </SleeveShapes>
      <SleeveTitle
        text={title}
        box={[6, 56, 64, 38]}
        justify="flex-end"
        maxFontSize={17}
        color={palette.light}
      />
    </>
  );
}
