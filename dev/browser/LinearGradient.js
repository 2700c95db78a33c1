import {useId} from 'react';
import {View} from 'react-native';

function formatPercent(fraction) {
  return `${fraction * 100}%`;
}

/** Draws in pixel space, as the native view does; a CSS gradient would slant differently. */
export default function LinearGradient({colors, locations, start, end, style}) {
  const id = useId();
  return (
    <View style={style}>
      <svg width="100%" height="100%" aria-hidden>
        <linearGradient
          id={id}
          gradientUnits="userSpaceOnUse"
          x1={formatPercent(start.x)}
          y1={formatPercent(start.y)}
          x2={formatPercent(end.x)}
          y2={formatPercent(end.y)}>
          {colors.map((color, index) => (
            <stop
              key={index}
              offset={locations?.[index] ?? index / (colors.length - 1)}
              stopColor={color}
            />
          ))}
        </linearGradient>
        <rect width="100%" height="100%" fill={`url(#${id})`} />
      </svg>
    </View>
  );
}
