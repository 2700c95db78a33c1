import Slider from '@react-native-community/slider';
import {useState} from 'react';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import usePlayer from '../../../../hooks/usePlayer';
import {selectVersionPosition} from '../../../../stores/slices/player';
import {playerColors} from '../../../../theme/player';
import formatPlaybackTime from '../../../../utils/formatPlaybackTime';
import Text from '../../../common/Text';
import styles from './style';

const THUMB_SIZE = 14;
const ADJUST_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

/** Renders once a second during playback. */
export default function SeekBar({track, durationSec, color}) {
  const player = usePlayer();
  const [draggedSec, setDraggedSec] = useState(null);
  const playedSec = useSelector(state =>
    Math.floor(selectVersionPosition(state, track)),
  );
  const positionSec = Math.min(draggedSec ?? playedSec, durationSec);
  const position = formatPlaybackTime(positionSec);
  const duration = formatPlaybackTime(durationSec);

  function handleSlidingComplete(targetSec) {
    player.seekTrack(track, targetSec);
    setDraggedSec(null);
  }

  function handleAdjustment({nativeEvent: {actionName}}) {
    player.skipWithinTrack(
      track,
      actionName === 'increment' ? 1 : -1,
      durationSec,
    );
  }

  return (
    <View
      accessible
      // role="slider" does not give a view the iOS trait that lets VoiceOver adjust it.
      accessibilityRole="adjustable"
      aria-label="Position"
      aria-valuemin={0}
      aria-valuemax={durationSec}
      aria-valuenow={Math.round(positionSec)}
      aria-valuetext={`${position} of ${duration}`}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={handleAdjustment}>
      <View aria-hidden>
        <Slider
          testID="seek-slider"
          value={positionSec}
          maximumValue={durationSec}
          tapToSeek
          thumbSize={THUMB_SIZE}
          thumbTintColor={color}
          minimumTrackTintColor={color}
          maximumTrackTintColor={playerColors.track}
          style={styles.slider}
          onSlidingStart={setDraggedSec}
          // The slider also reports values that playback sets.
          onValueChange={value =>
            setDraggedSec(current => (current === null ? null : value))
          }
          onSlidingComplete={handleSlidingComplete}
        />
        <View style={styles.times}>
          <Text variant="footnote" style={styles.time}>
            {position}
          </Text>
          <Text variant="footnote" style={styles.time}>
            {duration}
          </Text>
        </View>
      </View>
    </View>
  );
}
