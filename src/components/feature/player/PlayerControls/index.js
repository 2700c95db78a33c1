import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import usePlayer from '../../../../hooks/usePlayer';
import {SKIP_INTERVAL_SEC} from '../../../../stores/controllers/PlayerController';
import {
  isActiveStatus,
  selectVersionStatus,
} from '../../../../stores/slices/player';
import {colors} from '../../../../theme';
import Gradient from '../../../common/Gradient';
import Text from '../../../common/Text';
import Touchable from '../../../common/Touchable';
import PlaybackIcon from '../PlaybackIcon';
import SeekBar from '../SeekBar';
import styles from './style';

const PLAY_ICON_SIZE = 28;
const SKIP_ICON_SIZE = 32;

function PlayButton({track, palette}) {
  const player = usePlayer();
  const status = useSelector(state => selectVersionStatus(state, track));
  return (
    <Touchable
      label={isActiveStatus(status) ? 'Pause' : 'Play'}
      style={styles.playButton}
      onPress={() => player.toggleTrack(track)}>
      <Gradient colors={palette.button} />
      <PlaybackIcon status={status} size={PLAY_ICON_SIZE} />
    </Touchable>
  );
}

function SkipButton({Icon, label, onPress}) {
  return (
    <Touchable
      label={`${label} ${SKIP_INTERVAL_SEC} seconds`}
      style={styles.skipButton}
      onPress={onPress}>
      <Icon color={colors.text} size={SKIP_ICON_SIZE} strokeWidth={1.5} />
      <Text variant="label" allowFontScaling={false} style={styles.skipText}>
        {SKIP_INTERVAL_SEC}
      </Text>
    </Touchable>
  );
}

/** The seek bar and the transport buttons, with a `leading` and a `trailing` control beside them. */
export default function PlayerControls({
  track,
  durationSec,
  palette,
  leading,
  trailing,
}) {
  const player = usePlayer();
  return (
    <View>
      <SeekBar
        track={track}
        durationSec={durationSec}
        color={palette.highlight}
      />
      <View style={styles.buttons}>
        {leading}
        <SkipButton
          Icon={RotateCcw}
          label="Rewind"
          onPress={() => player.skipWithinTrack(track, -1, durationSec)}
        />
        <PlayButton track={track} palette={palette} />
        <SkipButton
          Icon={RotateCw}
          label="Skip"
          onPress={() => player.skipWithinTrack(track, 1, durationSec)}
        />
        {trailing}
      </View>
    </View>
  );
}
