import clamp from 'lodash/clamp';
import {
  isActiveStatus,
  selectIsCurrentVersion,
  selectQueueIndex,
  selectVersionPosition,
  songDequeued,
} from '../slices/player';
import {findPlayableTrack, isTrackAvailable} from './audioSources';
import PlaybackTransport from './PlaybackTransport';

export const SKIP_INTERVAL_SEC = 10;
// Past this position, Previous restarts the track instead of leaving it.
const RESTART_THRESHOLD_SEC = 3;

/** The user's playback commands. All state is in the store, so instances are interchangeable. */
export default class PlayerController {
  constructor(dependencies) {
    this.store = dependencies.store;
    this.transport = new PlaybackTransport(dependencies);
  }

  get state() {
    return this.store.getState().player;
  }

  isCurrentVersion(track) {
    return selectIsCurrentVersion(this.store.getState(), track);
  }

  /** Keeps the queue only if it contains the song of `track`. */
  playTrack(track, positionSec = 0) {
    const {queue} = this.state;
    const isQueued = queue.some(({songId}) => songId === track.songId);
    this.transport.startTrack(track, isQueued ? queue : [], positionSec);
  }

  /** Pauses or resumes the version of `track` if the player holds it, and plays it otherwise. */
  toggleTrack(track) {
    if (!this.isCurrentVersion(track)) {
      this.playTrack(track);
    } else if (isActiveStatus(this.state.status)) {
      this.transport.pausePlayback();
    } else {
      this.transport.resumePlayback();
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
    this.transport.startTrack(findPlayableTrack(state, song), queue);
  }

  /** Seeks within the version of `track` if the player holds it, and plays it otherwise. */
  seekTrack(track, positionSec) {
    if (this.isCurrentVersion(track)) {
      this.transport.seekTo(positionSec);
    } else {
      this.playTrack(track, positionSec);
    }
  }

  /** Seeks SKIP_INTERVAL_SEC forwards if `direction` is 1, or backwards if it is -1. */
  skipWithinTrack(track, direction, durationSec) {
    const positionSec = selectVersionPosition(this.store.getState(), track);
    const targetSec = positionSec + direction * SKIP_INTERVAL_SEC;
    this.seekTrack(track, clamp(targetSec, 0, durationSec));
  }

  /** Like seekTrack, but also resumes a paused track. */
  playFromPosition(track, positionSec) {
    this.seekTrack(track, positionSec);
    if (this.isCurrentVersion(track) && !isActiveStatus(this.state.status)) {
      this.transport.resumePlayback();
    }
  }

  /** Plays `track` from the position of its version, which switches the voice on or off. */
  switchVariant(track) {
    this.playTrack(track, selectVersionPosition(this.store.getState(), track));
  }

  /** Returns whether one of `tracks` was available. */
  playFirstAvailableTrack(tracks) {
    const state = this.store.getState();
    const track = tracks.find(candidate => isTrackAvailable(state, candidate));
    if (track) {
      this.playTrack(track);
    }
    return Boolean(track);
  }

  playNextTrack() {
    const index = selectQueueIndex(this.store.getState());
    return this.playFirstAvailableTrack(this.state.queue.slice(index + 1));
  }

  playPreviousTrack() {
    const {queue, positionSec} = this.state;
    const index = selectQueueIndex(this.store.getState());
    const hasLeftTrack =
      positionSec < RESTART_THRESHOLD_SEC &&
      this.playFirstAvailableTrack(queue.slice(0, index).reverse());
    if (!hasLeftTrack) {
      this.transport.seekTo(0);
    }
  }

  stopPlayback() {
    this.transport.stopPlayback();
  }

  playClip(clip) {
    this.transport.startClip(clip);
  }

  stopClip() {
    if (this.state.track?.clipId) {
      this.stopPlayback();
    }
  }

  /** Shows the title and cover of `song` on the lock screen if the player holds it. */
  updateSongMetadata(song) {
    if (this.state.track?.songId === song.id) {
      this.transport.updateMetadata(song);
    }
  }

  /** Stops the song if it is playing, and takes it out of the queue. */
  removeSong(songId) {
    if (this.state.track?.songId === songId) {
      this.stopPlayback();
    }
    this.store.dispatch(songDequeued(songId));
  }

  /** Reacts to the audio service's events until the returned function is called. */
  subscribeToAudio() {
    return this.transport.subscribeToAudio({
      end: () => this.handleEnd(),
      next: () => this.playNextTrack(),
      previous: () => this.playPreviousTrack(),
    });
  }

  handleEnd() {
    if (this.state.track.clipId) {
      this.stopPlayback();
    } else if (!this.playNextTrack()) {
      this.transport.pausePlayback();
      this.transport.seekTo(0);
    }
  }
}
