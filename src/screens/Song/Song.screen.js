import {useMemo, useState} from 'react';
import {useSelector} from 'react-redux';
import {isNotFound} from '../../api/songs/cache';
import Header from '../../components/common/Header';
import QueryFallback from '../../components/common/QueryFallback';
import Screen from '../../components/common/Screen';
import Skeleton from '../../components/common/Skeleton';
import DeletedSong from '../../components/feature/song/DeletedSong';
import FullLyrics from '../../components/feature/song/FullLyrics';
import SongOverview from '../../components/feature/song/SongOverview';
import SongSheets from '../../components/feature/song/SongSheets';
import useAnnouncement from '../../hooks/useAnnouncement';
import useFollowQueue from '../../hooks/useFollowQueue';
import useSong from '../../hooks/useSong';
import useSongActions from '../../hooks/useSongActions';
import {selectSongTrack} from '../../stores/slices/player';
import {STAGE_TITLES} from '../../utils/formatProgress';
import {
  findVersion,
  getDefaultVersion,
  getSongTrack,
  isReady,
} from '../../utils/songVersions';

const SKELETON_HEIGHTS = [260, 52, 120, 200];
const ANNOUNCEMENTS = {
  ...STAGE_TITLES,
  ready: 'Ready to play',
  failed: "This one didn't finish. Your credit is back.",
};

// The default is fixed on arrival, so that a version that fails while it is shown stays shown.
function useSelectedVersion(song, versionNumber) {
  const currentTrack = useSelector(selectSongTrack);
  const [defaultNumber] = useState(
    currentTrack?.songId === song.id
      ? currentTrack.versionNumber
      : getDefaultVersion(song).number,
  );
  return (
    findVersion(song, versionNumber ?? defaultNumber) ?? getDefaultVersion(song)
  );
}

function LoadedSong({song, versionNumber, areLyricsExpanded, onExpandLyrics}) {
  const version = useSelectedVersion(song, versionNumber);
  const actions = useSongActions(song);
  const track = useMemo(
    () => getSongTrack(song.id, version.number),
    [song.id, version.number],
  );
  useFollowQueue(song.id, !actions.hasOpenSheet);
  useAnnouncement(ANNOUNCEMENTS[version.status]);

  const props = {song, version, track, actions};
  return (
    <>
      {areLyricsExpanded && isReady(version) ? (
        <FullLyrics {...props} onClose={() => onExpandLyrics(false)} />
      ) : (
        <SongOverview {...props} onExpandLyrics={() => onExpandLyrics(true)} />
      )}
      <SongSheets {...props} />
    </>
  );
}

export default function SongScreen({route}) {
  const {songId, versionNumber} = route.params;
  const {song, query} = useSong(songId);
  const [areLyricsExpanded, setAreLyricsExpanded] = useState(false);

  if (isNotFound(query.error)) {
    return (
      <Screen header={<Header title="Song" />}>
        <DeletedSong songId={songId} />
      </Screen>
    );
  }
  if (!song) {
    return (
      <Screen header={<Header title="Song" />}>
        <QueryFallback query={query}>
          <Skeleton heights={SKELETON_HEIGHTS} />
        </QueryFallback>
      </Screen>
    );
  }
  return (
    <LoadedSong
      key={song.id}
      song={song}
      versionNumber={versionNumber}
      areLyricsExpanded={areLyricsExpanded}
      onExpandLyrics={setAreLyricsExpanded}
    />
  );
}
