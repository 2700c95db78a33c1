import Ellipsis from 'lucide-react-native/icons/ellipsis';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import useIsOnline from '../../../../hooks/useIsOnline';
import {hasDetails} from '../../../../hooks/useSong';
import {selectDownload} from '../../../../stores/slices/downloads';
import {
  selectIsCurrentVersion,
  selectSongTrack,
} from '../../../../stores/slices/player';
import {colors} from '../../../../theme';
import {playerPalettes} from '../../../../theme/player';
import {isInFlight, isReady} from '../../../../utils/songVersions';
import Button from '../../../common/Button';
import Gradient from '../../../common/Gradient';
import Header from '../../../common/Header';
import IconButton from '../../../common/IconButton';
import ListRow from '../../../common/ListRow';
import Notice from '../../../common/Notice';
import Screen from '../../../common/Screen';
import MiniPlayer from '../../player/MiniPlayer';
import PlayerControls from '../../player/PlayerControls';
import DownloadButton from '../DownloadButton';
import GenerationFailure, {isRefused} from '../GenerationFailure';
import GenerationProgress from '../GenerationProgress';
import LyricsCard from '../LyricsCard';
import ShareButton from '../ShareButton';
import SongHeading from '../SongHeading';
import VersionTabs from '../VersionTabs';
import styles from './style';

const BACKDROP_LOCATIONS = [0, 0.5, 0.8];

function OfflineNotice({version, track}) {
  const isOnline = useIsOnline();
  const download = useSelector(state => selectDownload(state, track));
  if (isOnline || download) {
    return null;
  }
  const consequence = isReady(version)
    ? "This version isn't downloaded, so it can't play."
    : "This will update when you're connected.";
  return <Notice tone="offline" message={`You're offline. ${consequence}`} />;
}

function ReadyVersion({song, version, track, actions, onExpandLyrics}) {
  const palette = playerPalettes[song.occasion];
  return (
    <>
      <View style={styles.controls}>
        <PlayerControls
          track={track}
          durationSec={version.durationSec}
          palette={palette}
          leading={
            <DownloadButton
              track={track}
              onPress={() => actions.openSheet('download')}
            />
          }
          trailing={<ShareButton actions={actions} />}
        />
      </View>
      <LyricsCard track={track} palette={palette} onExpand={onExpandLyrics} />
      <ListRow
        isCard
        Icon={RefreshCw}
        title="New version"
        subtitle="Hear it another way, for 1 credit"
        isDisabled={!hasDetails(song)}
        onPress={actions.confirmNewVersion}
      />
    </>
  );
}

function RetryButton({song, version, actions}) {
  const props = isRefused(version)
    ? {title: 'Edit and try again', onPress: actions.editAsNewSong}
    : {title: 'Try again', onPress: actions.confirmNewVersion};
  return <Button {...props} isDisabled={!hasDetails(song)} />;
}

/** The Song screen with its cover, showing `version` in flight, ready or failed. */
export default function SongOverview(props) {
  const {song, version, track, actions} = props;
  const {glow, ground, highlight} = playerPalettes[song.occasion];
  const isFailed = version.status === 'failed';
  const isOtherTrackLoaded = useSelector(
    state =>
      Boolean(selectSongTrack(state)) && !selectIsCurrentVersion(state, track),
  );

  const background = (
    <Gradient
      colors={[glow, ground, colors.background]}
      locations={BACKDROP_LOCATIONS}
      direction="vertical"
    />
  );
  const header = (
    <Header
      trailing={
        <IconButton
          Icon={Ellipsis}
          label="Song options"
          onPress={() => actions.openSheet('menu')}
        />
      }>
      <VersionTabs
        versions={song.versions}
        selectedNumber={version.number}
        onSelect={actions.selectVersion}
      />
    </Header>
  );
  const footer = (isFailed || isOtherTrackLoaded) && (
    <>
      {isOtherTrackLoaded && <MiniPlayer isInFooter />}
      {isFailed && <RetryButton {...props} />}
    </>
  );

  return (
    <Screen background={background} header={header} footer={footer}>
      <SongHeading song={song} />
      <OfflineNotice version={version} track={track} />
      {isReady(version) && <ReadyVersion {...props} />}
      {isInFlight(version) && (
        <GenerationProgress song={song} version={version} color={highlight} />
      )}
      {isFailed && <GenerationFailure version={version} />}
    </Screen>
  );
}
