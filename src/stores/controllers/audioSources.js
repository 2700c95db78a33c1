/** Finds the file or URL from which a track plays. */
import {onlineManager} from '@tanstack/react-query';
import {getSongQueryOptions} from '../../api/songs';
import {findListedSong} from '../../api/songs/cache';
import {getDownloadReferences} from '../../utils/fileReferences';
import formatDedication from '../../utils/formatDedication';
import {
  findPlayableVersion,
  findVersion,
  getSongTrack,
} from '../../utils/songVersions';
import {selectDownload, selectDownloadedTrack} from '../slices/downloads';
import {selectNextTrack} from '../slices/player';

// A signed URL lasts at least 24 hours. It may spend this long in the cache and again in the player.
export const MAX_URL_AGE_MS = 6 * 60 * 60 * 1000;
const DEFAULT_ARTIST = 'Keepsong';

export function isTrackAvailable(state, track) {
  return onlineManager.isOnline() || Boolean(selectDownload(state, track));
}

/** Returns the song's latest ready version or, offline, its downloaded one. May be undefined. */
export function findPlayableTrack(state, song) {
  if (!onlineManager.isOnline()) {
    return selectDownloadedTrack(state, song.id);
  }
  const version = findPlayableVersion(song);
  return version && getSongTrack(song.id, version.number);
}

function getMetadata(song) {
  return {title: song.title, artist: formatDedication(song) ?? DEFAULT_ARTIST};
}

function getFileSource({files, queryClient}, download) {
  const {audio, cover} = getDownloadReferences(download);
  const song = findListedSong(queryClient, download.song.id) ?? download.song;
  return {
    ...getMetadata(song),
    url: files.resolveFileUri(audio),
    artwork: files.resolveFileUri(cover),
  };
}

function findStreamUrl(song, {versionNumber, variant}) {
  const version = song && findVersion(song, versionNumber);
  return variant === 'song' ? version?.audioUrl : version?.instrumentalUrl;
}

function getStreamQueryOptions(track) {
  return {
    ...getSongQueryOptions(track.songId),
    staleTime: ({state}) =>
      findStreamUrl(state.data, track) ? MAX_URL_AGE_MS : 0,
  };
}

async function fetchStreamSource({queryClient}, track) {
  const song = await queryClient.fetchQuery(getStreamQueryOptions(track));
  return {
    ...getMetadata(song),
    url: findStreamUrl(song, track),
    artwork: song.coverUrl,
  };
}

/** Resolves to `{url, title, artist, artwork?}`. A download takes precedence over the stream. */
export async function resolveAudioSource(dependencies, track) {
  if (track.clipId) {
    return {url: track.url, title: track.title, artist: DEFAULT_ARTIST};
  }
  const download = selectDownload(dependencies.store.getState(), track);
  return download
    ? getFileSource(dependencies, download)
    : fetchStreamSource(dependencies, track);
}

/** Caches the next track's URL, since iOS may suspend a silent app while it waits for a reply. */
export function prefetchNextTrack({queryClient, store}) {
  const track = selectNextTrack(store.getState());
  if (track) {
    queryClient.prefetchQuery(getStreamQueryOptions(track));
  }
}
