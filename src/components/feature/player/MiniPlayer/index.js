import {useNavigation} from '@react-navigation/native';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import X from 'lucide-react-native/icons/x';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import usePlayer from '../../../../hooks/usePlayer';
import useSong from '../../../../hooks/useSong';
import ROUTES from '../../../../navigator/routes';
import {
  isActiveStatus,
  selectNextTrack,
  selectSongTrack,
} from '../../../../stores/slices/player';
import {colors, gradients, maxFontScales, sizes} from '../../../../theme';
import joinDetails from '../../../../utils/joinDetails';
import {findVersion} from '../../../../utils/songVersions';
import Gradient from '../../../common/Gradient';
import IconButton from '../../../common/IconButton';
import ProgressBar from '../../../common/ProgressBar';
import Text from '../../../common/Text';
import Touchable from '../../../common/Touchable';
import CachedCover from '../CachedCover';
import PlaybackIcon from '../PlaybackIcon';
import styles from './style';

const TEXT_PROPS = {
  color: 'textOnAccent',
  numberOfLines: 1,
  maxFontSizeMultiplier: maxFontScales.bar,
};

function PositionBar({durationSec}) {
  const positionSec = useSelector(({player}) => Math.floor(player.positionSec));
  return (
    <ProgressBar
      fraction={durationSec ? positionSec / durationSec : 0}
      color={colors.text}
      style={styles.positionBar}
    />
  );
}

function Buttons({track}) {
  const player = usePlayer();
  const status = useSelector(state => state.player.status);
  const nextTrack = useSelector(selectNextTrack);
  const isActive = isActiveStatus(status);
  return (
    <>
      <Touchable
        label={isActive ? 'Pause playback' : 'Resume playback'}
        style={styles.playButton}
        onPress={() => player.toggleTrack(track)}>
        <PlaybackIcon status={status} size={sizes.icon} />
      </Touchable>
      {isActive && nextTrack ? (
        <IconButton
          Icon={SkipForward}
          label="Skip song"
          color="textOnAccent"
          size={sizes.icon}
          onPress={() => player.playNextTrack()}
        />
      ) : (
        <IconButton
          Icon={X}
          label="Stop playback"
          color="textOnAccent"
          size={sizes.icon}
          onPress={() => player.stopPlayback()}
        />
      )}
    </>
  );
}

function TrackBar({track}) {
  const navigation = useNavigation();
  const {songId, versionNumber, variant} = track;
  const {song} = useSong(songId);
  if (!song) {
    return null;
  }
  return (
    <View style={styles.bar}>
      <Gradient colors={gradients.accent} direction="horizontal" />
      <Touchable
        label={`Now playing: ${song.title}`}
        style={styles.songButton}
        onPress={() =>
          navigation.navigate(ROUTES.song, {songId, versionNumber})
        }>
        <CachedCover song={song} size="thumbnail" style={styles.cover} />
        <View style={styles.texts}>
          <Text variant="label" {...TEXT_PROPS}>
            {song.title}
          </Text>
          <Text variant="footnote" {...TEXT_PROPS}>
            {joinDetails(
              `Version ${versionNumber}`,
              variant === 'instrumental' && 'Instrumental',
            )}
          </Text>
        </View>
      </Touchable>
      <Buttons track={track} />
      <PositionBar
        durationSec={findVersion(song, versionNumber)?.durationSec}
      />
    </View>
  );
}

/** The current song, above the tabs or in a screen's footer. It is absent while none is loaded. */
export default function MiniPlayer({isInFooter}) {
  const track = useSelector(selectSongTrack);
  if (!track) {
    return null;
  }
  if (isInFooter) {
    return <TrackBar track={track} />;
  }
  return (
    <View style={styles.dock}>
      <Gradient
        colors={gradients.fadeToBackground}
        direction="vertical"
        style={styles.fade}
      />
      <TrackBar track={track} />
    </View>
  );
}
