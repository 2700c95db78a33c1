import {View} from 'react-native';
import useTimings from '../../../../hooks/useTimings';
import Button from '../../../common/Button';
import Skeleton from '../../../common/Skeleton';
import Text from '../../../common/Text';
import Lyrics from '../Lyrics';
import styles from './style';

const SKELETON_HEIGHTS = [24, 24, 24];

/** A version's lyrics, or their loading, offline or error state. It fills its parent. */
export default function TimedLyrics({track, palette, isExpanded = false}) {
  const {timings, query} = useTimings(track);
  if (timings) {
    return (
      <Lyrics
        key={track.versionNumber}
        track={track}
        lines={timings.lines}
        palette={palette}
        isExpanded={isExpanded}
      />
    );
  }
  if (query.isPaused || query.isError) {
    return (
      <View style={styles.message}>
        <Text color="textSecondary" align="center">
          {query.isPaused
            ? "The lyrics will load when you're back online."
            : "The lyrics didn't load."}
        </Text>
        {!query.isPaused && (
          <Button variant="compact" title="Retry" onPress={query.refetch} />
        )}
      </View>
    );
  }
  return (
    <Skeleton
      heights={SKELETON_HEIGHTS}
      style={styles.skeleton}
      blockStyle={styles.skeletonBlock}
    />
  );
}
