/** Finds the file or URL from which a track plays. */
import {onlineManager} from '@tanstack/react-query';
import noop from 'lodash/noop';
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

/** Returns what the lock screen shows for `track` of `song`. */
export function getTrackMetadata({files, store}, track, song) {
  const download = selectDownload(store.getState(), track);
  const isCoverDownloaded = download && download.song.coverId === song.coverId;
  return {
    title: song.title,
    artist: formatDedication(song) ?? DEFAULT_ARTIST,
    artwork: isCoverDownloaded
      ? files.resolveFileUri(getDownloadReferences(download).cover)
      : song.coverUrl,
  };
}

function getFileSource(dependencies, download) {
  const {files, queryClient} = dependencies;
  const song = findListedSong(queryClient, download.song.id) ?? download.song;
  return {
    ...getTrackMetadata(dependencies, download.track, song),
    url: files.resolveFileUri(getDownloadReferences(download).audio),
  };
}

function findStreamUrl(song, {versionNumber, variant}) {
  const version = song && findVersion(song, versionNumber);
  return variant === 'song' ? version?.audioUrl : version?.instrumentalUrl;
}

function getStreamQueryOptions(track) {
  return {
    ...getSongQueryOptions(track.songId),
    // A retry waits for the foreground and a connection, and would then start the music unasked.
    networkMode: 'always',
    retry: false,
    staleTime: ({state}) =>
      findStreamUrl(state.data, track) ? MAX_URL_AGE_MS : 0,
  };
}

async function fetchStreamSource(dependencies, track) {
  const song = await dependencies.queryClient.query(
    getStreamQueryOptions(track),
  );
  return {
    ...getTrackMetadata(dependencies, track, song),
    url: findStreamUrl(song, track),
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
    queryClient.query(getStreamQueryOptions(track)).catch(noop);
  }
}
