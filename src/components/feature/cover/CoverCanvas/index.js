import {PixelRatio, View} from 'react-native';
import CoverArtwork from '../CoverArtwork';
import styles from './style';

export const COVER_SIDE_PIXELS = 1024;

/** The artwork at its exported resolution, laid out behind the screen so that it can be captured. */
export default function CoverCanvas({ref, ...artworkProps}) {
  return (
    <View
      ref={ref}
      testID="cover-canvas"
      collapsable={false}
      style={styles.canvas}>
      <CoverArtwork
        {...artworkProps}
        size={COVER_SIDE_PIXELS / PixelRatio.get()}
      />
    </View>
  );
}
