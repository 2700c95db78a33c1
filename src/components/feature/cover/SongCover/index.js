import {Image} from 'expo-image';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import CoverArtwork from '../CoverArtwork';
import styles from './style';

const FADE_DURATION_MS = 150;

function getImageSource(song, size, localUri) {
  if (localUri) {
    return {uri: localUri};
  }
  if (!song.coverId) {
    return null;
  }
  // A signed URL changes daily, so the cache is keyed on the cover's id.
  return {
    uri: size === 'thumbnail' ? song.thumbnailUrl : song.coverUrl,
    cacheKey: `cover-${song.coverId}-${size}`,
  };
}

/**
 * A song's square cover, or its occasion's artwork if it has none or the image fails to load.
 * `size` is "full" or "thumbnail", `localUri` replaces the uploaded image, and `style` sets the width.
 */
export default function SongCover({song, size = 'full', localUri, style}) {
  const [failedUri, setFailedUri] = useState(null);
  const source = getImageSource(song, size, localUri);
  return (
    <View aria-hidden style={[styles.cover, style]}>
      {source && source.uri !== failedUri ? (
        <Image
          testID="cover-image"
          accessibilityLabel=""
          source={source}
          cachePolicy="memory-disk"
          contentFit="cover"
          recyclingKey={source.cacheKey}
          transition={FADE_DURATION_MS}
          style={StyleSheet.absoluteFill}
          onError={() => setFailedUri(source.uri)}
        />
      ) : (
        <CoverArtwork
          occasionId={song.occasion}
          title={size === 'full' ? song.title : ''}
        />
      )}
    </View>
  );
}
