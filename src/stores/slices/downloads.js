import {createSelector, createSlice} from '@reduxjs/toolkit';
import uniqBy from 'lodash/uniqBy';
import {REHYDRATE} from 'redux-persist';

/**
 * A complete download. The song's full details and timings are in a file beside the audio, which
 * keeps this persisted slice small.
 * @typedef {object} Download
 * @property {import('./player').SongTrack} track
 * @property {object} song The song's summary at the time of the download.
 * @property {string} directory A file reference; see services/files.
 * @property {string} fileName The name of the m4a in `directory`.
 */

export function getTrackKey({songId, versionNumber, variant}) {
  return `${songId}.${versionNumber}.${variant}`;
}

const downloadsSlice = createSlice({
  name: 'downloads',
  // Both maps are keyed by getTrackKey. A running download is `{track, fraction}`.
  initialState: {completed: {}, running: {}},
  reducers: {
    downloadProgressed(state, {payload: {track, fraction}}) {
      state.running[getTrackKey(track)] = {track, fraction};
    },
    downloadCompleted(state, {payload: download}) {
      delete state.running[getTrackKey(download.track)];
      state.completed[getTrackKey(download.track)] = download;
    },
    downloadRemoved(state, {payload: track}) {
      delete state.running[getTrackKey(track)];
      delete state.completed[getTrackKey(track)];
    },
  },
  // No running download survives a restart, and redux-persist does not restore a key that changes here.
  extraReducers: builder =>
    builder.addCase(REHYDRATE, state => {
      state.running = {};
    }),
});

export const {downloadCompleted, downloadProgressed, downloadRemoved} =
  downloadsSlice.actions;

/** @returns {Download | undefined} */
export function selectDownload({downloads}, track) {
  return downloads.completed[getTrackKey(track)];
}

/** Returns the completed fraction, or undefined unless the track is downloading. */
export function selectDownloadProgress({downloads}, track) {
  return downloads.running[getTrackKey(track)]?.fraction;
}

export const selectDownloads = createSelector(
  state => state.downloads.completed,
  Object.values,
);

export const selectDownloadedSongs = createSelector(
  selectDownloads,
  downloads =>
    uniqBy(
      downloads.map(({song}) => song),
      'id',
    ),
);

/** Returns any one download of the song, of the given version if `versionNumber` is defined. */
export function selectAnyDownload(state, songId, versionNumber) {
  return selectDownloads(state).findLast(
    ({track}) =>
      track.songId === songId &&
      (versionNumber === undefined || track.versionNumber === versionNumber),
  );
}

/** Returns the song's most recently downloaded track that has the voice. */
export function selectDownloadedTrack(state, songId) {
  return selectDownloads(state).findLast(
    ({track}) => track.songId === songId && track.variant === 'song',
  )?.track;
}

export default downloadsSlice.reducer;
