import {useState} from 'react';
import {View} from 'react-native';
import CoverArtwork from '../../cover/CoverArtwork';
import styles from './style';

// The front sleeve's side, as a fraction of the available width and height.
const WIDTH_FRACTION = 0.58;
const HEIGHT_FRACTION = 0.72;

// From back to front. Offsets are fractions of the front sleeve's side.
const SLEEVES = [
  {occasionId: 'graduation', x: -0.44, y: 0.13, angle: -13, scale: 0.8},
  {occasionId: 'anniversary', x: 0.44, y: 0.13, angle: 13, scale: 0.8},
  {
    occasionId: 'birthday',
    title: 'Maya at Thirty',
    x: 0,
    y: -0.08,
    angle: 0,
    scale: 1,
  },
];

function getTransform({x, y, angle, scale}, side) {
  return [
    {translateX: x * side},
    {translateY: y * side},
    {rotate: `${angle}deg`},
    {scale},
  ];
}

/** Three decorative record sleeves, as large as the free space allows. */
export default function SleeveFan() {
  const [side, setSide] = useState(0);

  function handleLayout(event) {
    const {width, height} = event.nativeEvent.layout;
    setSide(Math.min(width * WIDTH_FRACTION, height * HEIGHT_FRACTION));
  }

  return (
    <View aria-hidden style={styles.fan} onLayout={handleLayout}>
      {SLEEVES.map(sleeve => (
        <View
          key={sleeve.occasionId}
          style={[styles.sleeve, {transform: getTransform(sleeve, side)}]}>
          <CoverArtwork
            occasionId={sleeve.occasionId}
            title={sleeve.title}
            size={side}
          />
        </View>
      ))}
    </View>
  );
}
