import {useState} from 'react';
import {View} from 'react-native';
import CoverArtwork from '../../cover/CoverArtwork';
import styles from './style';

// The front sleeve's side, as a fraction of the available width and height.
const WIDTH_FRACTION = 0.6;
const HEIGHT_FRACTION = 0.8;

// From back to front. `x` and `y` are fractions of the front sleeve's side.
const SLEEVES = [
  {
    artwork: {occasionId: 'graduation', templateId: 'bauhaus'},
    placement: {x: -0.42, y: 0.13, angle: -13, scale: 0.8},
  },
  {
    artwork: {occasionId: 'anniversary', templateId: 'seventies'},
    placement: {x: 0.42, y: 0.13, angle: 13, scale: 0.8},
  },
  {
    artwork: {
      occasionId: 'birthday',
      templateId: 'sunset',
      title: 'Maya at Thirty',
    },
    placement: {x: 0, y: -0.08, angle: 0, scale: 1},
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
      {SLEEVES.map(({artwork, placement}) => (
        <View
          key={artwork.occasionId}
          style={[styles.sleeve, {transform: getTransform(placement, side)}]}>
          <CoverArtwork {...artwork} size={side} />
        </View>
      ))}
    </View>
  );
}
