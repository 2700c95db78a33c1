import {memo} from 'react';
import {View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {useSelector} from 'react-redux';
import usePlayer from '../../../../hooks/usePlayer';
import {countStartedWords} from '../../../../utils/lyricRows';
import Text from '../../../common/Text';
import Touchable from '../../../common/Touchable';
import WordHighlight from '../WordHighlight';
import styles from './style';

const DIMMED_OPACITY = 0.55;
const FADE_DURATION_MS = 250;
// Seeking slightly early keeps the line's first consonant.
const SEEK_MARGIN_SEC = 0.2;
const DOT_INDEXES = [0, 1, 2];

function Interlude({row, color, isActive}) {
  const filledDotCount = useSelector(({player}) => {
    const fraction =
      (player.positionSec - row.startSec) / (row.endSec - row.startSec);
    return isActive ? Math.ceil(fraction * DOT_INDEXES.length) : 0;
  });
  return (
    <View aria-hidden style={styles.interlude}>
      {DOT_INDEXES.map(index => (
        <View
          key={index}
          style={[
            styles.dot,
            index < filledDotCount && {backgroundColor: color},
          ]}
        />
      ))}
    </View>
  );
}

function Line({row, track, color, isLarge, isActive}) {
  const player = usePlayer();
  const startedWordCount = useSelector(state =>
    isActive ? countStartedWords(row.words, state.player.positionSec) : 0,
  );
  const variant = isLarge ? 'heading' : 'cardTitle';
  const startSec = Math.max(0, row.startSec - SEEK_MARGIN_SEC);

  return (
    <Touchable
      label={row.text}
      accessibilityHint="Plays from this line"
      style={[styles.line, isLarge && styles.largeLine]}
      onPress={() => player.playFromPosition(track, startSec)}>
      {row.words.map((word, index) => (
        <View key={index} style={styles.word}>
          <Text variant={variant} color="text">
            {word.text}
          </Text>
          {index < startedWordCount && (
            <WordHighlight word={word} variant={variant} color={color} />
          )}
        </View>
      ))}
    </Touchable>
  );
}

/** One row from buildLyricRows. Only an active row depends on the playback position. */
function LyricRow({isDimmed, ...props}) {
  const {row} = props;
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isDimmed ? DIMMED_OPACITY : 1, {
      duration: FADE_DURATION_MS,
    }),
  }));
  return (
    <>
      {row.sectionTitle && (
        <Text variant="label" style={styles.sectionTitle}>
          {row.sectionTitle}
        </Text>
      )}
      <Animated.View style={fadeStyle}>
        {row.isInterlude ? <Interlude {...props} /> : <Line {...props} />}
      </Animated.View>
    </>
  );
}

export default memo(LyricRow);
