import AudioLines from 'lucide-react-native/icons/audio-lines';
import Play from 'lucide-react-native/icons/play';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {memo} from 'react';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {useOptionLabel} from '../../../../api/catalog';
import useHasLargeText from '../../../../hooks/useHasLargeText';
import useIsOnline from '../../../../hooks/useIsOnline';
import {selectDownloadedTrack} from '../../../../stores/slices/downloads';
import {isActiveStatus} from '../../../../stores/slices/player';
import {colors, sizes} from '../../../../theme';
import formatDay from '../../../../utils/formatDay';
import {formatProgress} from '../../../../utils/formatProgress';
import joinDetails from '../../../../utils/joinDetails';
import {isInFlight, isReady} from '../../../../utils/songVersions';
import IconButton from '../../../common/IconButton';
import ProgressRing from '../../../common/ProgressRing';
import Text from '../../../common/Text';
import Touchable from '../../../common/Touchable';
import CachedCover from '../../player/CachedCover';
import styles from './style';

function describeStatus(song, isDownloaded) {
  if (song.status === 'in_progress') {
    const text = formatProgress(song.versions.findLast(isInFlight));
    return {text, color: 'accentLight'};
  }
  if (song.status === 'failed') {
    return {text: "Didn't finish · credit returned", color: 'error'};
  }
  return {text: isDownloaded ? 'Downloaded' : 'Ready'};
}

function StatusIcon({song}) {
  const version = song.versions.findLast(isInFlight);
  return (
    <View style={styles.statusIcon}>
      {version ? (
        <ProgressRing fraction={version.progress} />
      ) : (
        <RefreshCw color={colors.accentLight} size={sizes.icon} />
      )}
    </View>
  );
}

/** `onOpen` and `onPlay` receive the song, and must be stable for the row to stay memoized. */
function SongRow({song, onOpen, onPlay}) {
  const getLabel = useOptionLabel();
  const hasLargeText = useHasLargeText();
  const isOnline = useIsOnline();
  const isDownloaded = useSelector(state =>
    Boolean(selectDownloadedTrack(state, song.id)),
  );
  const isCurrent = useSelector(({player}) => player.track?.songId === song.id);
  const isPlaying = useSelector(
    ({player}) => isCurrent && isActiveStatus(player.status),
  );
  const isPlayable = song.versions.some(isReady);
  const status = describeStatus(song, isDownloaded);
  // A status that needs attention has a colour and a line of its own.
  const details = joinDetails(
    getLabel('occasions', song.occasion),
    !status.color && status.text,
    formatDay(song.createdAt),
  );

  const cover = (
    <CachedCover
      song={song}
      size="thumbnail"
      style={[styles.cover, hasLargeText && styles.stackedCover]}
    />
  );

  return (
    <View testID="song-row" style={[styles.row, isCurrent && styles.current]}>
      <Touchable
        label={`${song.title}, ${joinDetails(details, status.color && status.text)}`}
        style={styles.songButton}
        onPress={() => onOpen(song)}>
        {!hasLargeText && cover}
        <View style={styles.texts}>
          {hasLargeText && cover}
          <Text variant="bodyStrong" numberOfLines={hasLargeText ? 4 : 2}>
            {song.title}
          </Text>
          <Text variant="caption" color="textSecondary">
            {details}
          </Text>
          {status.color && (
            <Text variant="caption" color={status.color}>
              {status.text}
            </Text>
          )}
        </View>
        {!isPlayable && <StatusIcon song={song} />}
      </Touchable>
      {isPlayable && (
        <IconButton
          Icon={isPlaying ? AudioLines : Play}
          label={`${isPlaying ? 'Pause' : 'Play'} ${song.title}`}
          color="accentLight"
          size={sizes.icon}
          isDisabled={!isOnline && !isDownloaded && !isCurrent}
          onPress={() => onPlay(song)}
        />
      )}
    </View>
  );
}

export default memo(SongRow);
