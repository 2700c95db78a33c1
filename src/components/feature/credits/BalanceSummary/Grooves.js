import {useId} from 'react';
import {StyleSheet} from 'react-native';
import Svg, {Circle, Defs, RadialGradient, Stop} from 'react-native-svg';
import {colors} from '../../../../theme';

const OUTER_RADIUS = 120;
const GROOVE_RADII = [96, 104, 112, 119];

/** The upper half of a record, which rises from the card below it as from a sleeve. */
export default function Grooves() {
  const gradientId = useId();
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox={`${-OUTER_RADIUS} ${-OUTER_RADIUS} ${2 * OUTER_RADIUS} ${OUTER_RADIUS}`}
      preserveAspectRatio="xMidYMax meet"
      style={StyleSheet.absoluteFill}>
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset={0} stopColor={colors.accent} stopOpacity={0.5} />
          <Stop offset={1} stopColor={colors.accent} stopOpacity={0.08} />
        </RadialGradient>
      </Defs>
      <Circle r={OUTER_RADIUS} fill={`url(#${gradientId})`} />
      {GROOVE_RADII.map(radius => (
        <Circle
          key={radius}
          r={radius}
          fill="none"
          stroke={colors.accentLight}
          strokeOpacity={0.22}
        />
      ))}
    </Svg>
  );
}
