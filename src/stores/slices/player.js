import {createSlice} from '@reduxjs/toolkit';

/**
 * @typedef {object} SongTrack
 * @property {string} songId
 * @property {number} versionNumber
 * @property {'song' | 'instrumental'} variant
 */

const initialState = {
  /** @type {SongTrack | {clipId: string, url: string, title: string} | null} */
  track: null,
  /** @type {SongTrack[]} The tracks that play in order. Empty when a song plays alone. */
  queue: [],
  /** @type {'idle' | 'loading' | 'playing' | 'paused' | 'failed'} */
  status: 'idle',
  positionSec: 0,
  /** When the audio service received the track, in epoch milliseconds; null until then. */
  loadedAt: null,
};

const playerSlice = createSlice({
  name: 'player',
  initialState,
  reducers: {
    trackRequested: (state, {payload: {track, queue, positionSec}}) => ({
      ...initialState,
      track,
      queue,
      positionSec,
      status: 'loading',
    }),
    trackLoaded(state, {payload: loadedAt}) {
      state.loadedAt = loadedAt;
    },
    trackFailed(state) {
      state.status = 'failed';
      state.loadedAt = null;
    },
    statusChanged(state, {payload: status}) {
      state.status = status;
    },
    positionChanged(state, {payload: positionSec}) {
      state.positionSec = positionSec;
    },
    songDequeued(state, {payload: songId}) {
      state.queue = state.queue.filter(track => track.songId !== songId);
    },
    playerStopped: () => initialState,
  },
});

export const {
  playerStopped,
  positionChanged,
  songDequeued,
  statusChanged,
  trackFailed,
  trackLoaded,
  trackRequested,
} = playerSlice.actions;

/** Returns the current track if it is a song rather than a clip, and null otherwise. */
export function selectSongTrack({player}) {
  return player.track?.songId ? player.track : null;
}

export function selectIsCurrentVersion({player}, {songId, versionNumber}) {
  return (
    player.track?.songId === songId &&
    player.track.versionNumber === versionNumber
  );
}

/** Returns the player's status if it holds the given version, and "idle" otherwise. */
export function selectVersionStatus(state, track) {
  return selectIsCurrentVersion(state, track) ? state.player.status : 'idle';
}

/** Returns the player's position if it holds the given version, and 0 otherwise. */
export function selectVersionPosition(state, track) {
  return selectIsCurrentVersion(state, track) ? state.player.positionSec : 0;
}

/** Returns the current track's index in the queue, or -1. */
export function selectQueueIndex({player}) {
  return player.queue.findIndex(({songId}) => songId === player.track?.songId);
}

export function selectNextTrack(state) {
  return state.player.queue[selectQueueIndex(state) + 1];
}

/** True if the user expects sound, so that the control to offer is Pause. */
export function isActiveStatus(status) {
  return status === 'playing' || status === 'loading';
}

export default playerSlice.reducer;
