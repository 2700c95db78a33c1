import clamp from 'lodash/clamp';
import {
  isActiveStatus,
  playerStopped,
  positionChanged,
  selectIsCurrentVersion,
  selectQueueIndex,
  selectVersionPosition,
  songDequeued,
  statusChanged,
  trackFailed,
  trackLoaded,
  trackRequested,
} from '../slices/player';
import {
  findPlayableTrack,
  isTrackAvailable,
  MAX_URL_AGE_MS,
  resolveAudioSource,
} from './audioSources';

export const SKIP_INTERVAL_SEC = 10;
// Past this position, Previous restarts the track instead of leaving it.
const RESTART_THRESHOLD_SEC = 3;
const OFFLINE_MESSAGE = "You're offline, and this one isn't downloaded.";
const FAILURE_MESSAGE =
  "That didn't play. Check your connection and try again.";

/** Drives the audio service. All state is in the player slice, so instances are interchangeable. */
export default class PlayerController {
  /** `dependencies` is `{audio, files, queryClient, store, showError}`. */
  constructor(dependencies) {
    this.dependencies = dependencies;
    this.audio = dependencies.audio;
    this.store = dependencies.store;
  }

  get state() {
    return this.store.getState().player;
  }

  /** False while the audio service still holds the previous track, or none. */
  get isLoaded() {
    return this.state.loadedAt !== null;
  }

  /** Plays a song track. Without `queue`, the current queue stays only if it contains the song. */
  playTrack(track, {queue, positionSec = 0} = {}) {
    if (!isTrackAvailable(this.store.getState(), track)) {
      this.dependencies.showError(OFFLINE_MESSAGE);
      return;
    }
    const isQueued = this.state.queue.some(
      ({songId}) => songId === track.songId,
    );
    const defaultQueue = isQueued ? this.state.queue : [];
    this.loadTrack(track, queue ?? defaultQueue, positionSec);
  }

  playClip({id, url, title}) {
    this.loadTrack({clipId: id, url, title}, [], 0);
  }

  /** Pauses or resumes the version of `track` if the player holds it, and plays it otherwise. */
  toggleTrack(track) {
    if (!selectIsCurrentVersion(this.store.getState(), track)) {
      this.playTrack(track);
    } else if (isActiveStatus(this.state.status)) {
      this.pausePlayback();
    } else {
      this.resumePlayback();
    }
  }

  /** Pauses or resumes `song` if the player holds it, and otherwise plays through `songs` from it. */
  toggleSong(song, songs) {
    if (this.state.track?.songId === song.id) {
      this.toggleTrack(this.state.track);
      return;
    }
    const state = this.store.getState();
    const queue = songs
      .map(queuedSong => findPlayableTrack(state, queuedSong))
      .filter(Boolean);
    this.playTrack(findPlayableTrack(state, song), {queue});
  }

  /** Seeks within the version of `track` if the player holds it, and plays it otherwise. */
  seekTrack(track, positionSec) {
    if (selectIsCurrentVersion(this.store.getState(), track)) {
      this.seekTo(positionSec);
    } else {
      this.playTrack(track, {positionSec});
    }
  }

  /** Seeks SKIP_INTERVAL_SEC forwards if `direction` is 1, or backwards if it is -1. */
  skipWithinTrack(track, direction, durationSec) {
    const positionSec = selectVersionPosition(this.store.getState(), track);
    const targetSec = positionSec + direction * SKIP_INTERVAL_SEC;
    this.seekTrack(track, clamp(targetSec, 0, durationSec));
  }

  playFromPosition(track, positionSec) {
    const wasCurrent = selectIsCurrentVersion(this.store.getState(), track);
    this.seekTrack(track, positionSec);
    if (wasCurrent && !isActiveStatus(this.state.status)) {
      this.resumePlayback();
    }
  }

  /** Plays `track` from the position of its version, which switches the voice on or off. */
  switchVariant(track) {
    const positionSec = selectVersionPosition(this.store.getState(), track);
    this.playTrack(track, {positionSec});
  }

  playNextTrack() {
    const index = selectQueueIndex(this.store.getState());
    return this.playFirstAvailable(this.state.queue.slice(index + 1));
  }

  playPreviousTrack() {
    const {queue, positionSec} = this.state;
    const index = selectQueueIndex(this.store.getState());
    const hasLeftTrack =
      positionSec < RESTART_THRESHOLD_SEC &&
      this.playFirstAvailable(queue.slice(0, index).reverse());
    if (!hasLeftTrack) {
      this.seekTo(0);
    }
  }

  stopPlayback() {
    if (this.state.track) {
      this.store.dispatch(playerStopped());
      this.audio.stop();
    }
  }

  /** Stops the song if it is playing, and takes it out of the queue. */
  removeSong(songId) {
    if (this.state.track?.songId === songId) {
      this.stopPlayback();
    }
    this.store.dispatch(songDequeued(songId));
  }

  /** Mirrors the audio service's events to the store until the returned function is called. */
  subscribeToAudio() {
    const handlers = {
      status: ({status}) => this.handleStatus(status),
      position: ({positionSec}) =>
        this.store.dispatch(positionChanged(positionSec)),
      end: () => this.handleEnd(),
      next: () => this.playNextTrack(),
      previous: () => this.playPreviousTrack(),
    };
    return this.audio.subscribe(event => {
      if (this.isLoaded) {
        handlers[event.type](event);
      }
    });
  }

  async loadTrack(requestedTrack, queue, positionSec) {
    // The copy's identity tells this request apart from a later one for the same track.
    const track = {...requestedTrack};
    const isLatestRequest = () => this.state.track === track;
    this.store.dispatch(trackRequested({track, queue, positionSec}));
    this.audio.pause();
    try {
      const source = await resolveAudioSource(this.dependencies, track);
      if (isLatestRequest()) {
        await this.audio.load(source, this.state.positionSec);
      }
      if (isLatestRequest()) {
        this.handleLoad();
      }
    } catch {
      if (isLatestRequest()) {
        this.reportFailure();
      }
    }
  }

  playFirstAvailable(tracks) {
    const state = this.store.getState();
    const track = tracks.find(candidate => isTrackAvailable(state, candidate));
    if (track) {
      this.playTrack(track);
    }
    return Boolean(track);
  }

  pausePlayback() {
    this.store.dispatch(statusChanged('paused'));
    this.audio.pause();
  }

  resumePlayback() {
    const {track, status, positionSec} = this.state;
    if (status === 'failed') {
      this.playTrack(track, {positionSec});
    } else if (this.isLoaded) {
      this.audio.play();
    } else {
      this.store.dispatch(statusChanged('loading'));
    }
  }

  seekTo(positionSec) {
    this.store.dispatch(positionChanged(positionSec));
    this.audio.seekTo(positionSec);
  }

  handleLoad() {
    this.store.dispatch(trackLoaded(Date.now()));
    if (isActiveStatus(this.state.status)) {
      this.audio.play();
    }
  }

  handleStatus(status) {
    const {track, queue, positionSec, loadedAt} = this.state;
    if (status !== 'failed') {
      this.store.dispatch(statusChanged(status));
    } else if (Date.now() - loadedAt > MAX_URL_AGE_MS) {
      // The URL may have expired while the track was paused.
      this.loadTrack(track, queue, positionSec);
    } else {
      this.reportFailure();
    }
  }

  handleEnd() {
    if (this.state.track.clipId) {
      this.stopPlayback();
    } else if (!this.playNextTrack()) {
      this.pausePlayback();
      this.seekTo(0);
    }
  }

  reportFailure() {
    this.store.dispatch(trackFailed());
    // A clip's own control shows its failure.
    if (!this.state.track.clipId) {
      this.dependencies.showError(FAILURE_MESSAGE);
    }
  }
}
