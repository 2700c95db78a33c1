import {artworkColors} from '../../../../theme/covers';
import Gradient from '../../../common/Gradient';
import {SleeveBox, SleeveShapes, SleeveTitle} from '../Sleeve';
import Rings from './Rings';

const TITLED_ICON = {cx: 79, cy: 21, size: 17};
const UNTITLED_ICON = {cx: 50, cy: 50, size: 38};

/** Each occasion's default artwork. Without a title, its icon moves to the centre. */
export default function Grooves({palette, title, Icon}) {
  const {cx, cy, size} = title ? TITLED_ICON : UNTITLED_ICON;
  return (
    <>
      <Gradient colors={[palette.primary, palette.secondary]} />
      {title ? (
        <Gradient colors={artworkColors.shade} direction="vertical" />
      ) : null}
      <SleeveShapes>
        <Rings
          cx={cx}
          cy={cy}
          innerRadius={size * 0.9}
          gap={7.5}
          count={title ? 13 : 5}
          stroke={artworkColors.ink}
          strokeOpacity={0.2}
          strokeWidth={0.35}
        />
      </SleeveShapes>
      <SleeveBox box={[cx - size / 2, cy - size / 2, size, size]}>
        <Icon color={artworkColors.ink} size="100%" strokeWidth={1.5} />
      </SleeveBox>
      {title ? (
        <SleeveTitle
          text={title}
          box={[7, 44, 86, 49]}
          justify="flex-end"
          maxFontSize={15}
          color={artworkColors.ink}
        />
      ) : null}
    </>
  );
}
