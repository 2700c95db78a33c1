import {
  isActiveStatus,
  playerStopped,
  positionChanged,
  statusChanged,
  trackFailed,
  trackLoaded,
  trackRequested,
} from '../slices/player';
import {
  getTrackMetadata,
  isTrackAvailable,
  MAX_URL_AGE_MS,
  prefetchNextTrack,
  resolveAudioSource,
} from './audioSources';

const OFFLINE_MESSAGE = "You're offline, and this one isn't downloaded.";
const FAILURE_MESSAGE =
  "That didn't play. Check your connection and try again.";

/** Loads and controls one track, keeping the audio service and the player slice in agreement. */
export default class PlaybackTransport {
  /** `dependencies` is `{audio, files, queryClient, store, showError}`. */
  constructor(dependencies) {
    this.dependencies = dependencies;
    this.audio = dependencies.audio;
    this.store = dependencies.store;
  }

  get state() {
    return this.store.getState().player;
  }

  /** False while the audio service holds the previous track, a failed one or none. */
  get isLoaded() {
    return this.state.loadedAt !== null;
  }

  /** Plays a song track. If it is unavailable offline, the current track continues. */
  startTrack(track, queue, positionSec = 0) {
    if (isTrackAvailable(this.store.getState(), track)) {
      this.loadTrack(track, queue, positionSec);
    } else {
      this.dependencies.showError(OFFLINE_MESSAGE);
    }
  }

  startClip({id, url, title}) {
    this.loadTrack({clipId: id, url, title}, [], 0);
  }

  pausePlayback() {
    this.store.dispatch(statusChanged('paused'));
    this.audio.pause();
  }

  resumePlayback() {
    const {track, queue, status, positionSec} = this.state;
    if (status === 'failed') {
      this.startTrack(track, queue, positionSec);
    } else if (this.isLoaded) {
      this.audio.play();
    } else {
      // handleLoad starts the track that is still loading.
      this.store.dispatch(statusChanged('loading'));
    }
  }

  seekTo(positionSec) {
    this.store.dispatch(positionChanged(positionSec));
    this.audio.seekTo(positionSec);
  }

  updateMetadata(song) {
    this.audio.updateMetadata(
      getTrackMetadata(this.dependencies, this.state.track, song),
    );
  }

  stopPlayback() {
    if (this.state.track) {
      this.store.dispatch(playerStopped());
      this.audio.stop();
    }
  }

  /** Returns the function that unsubscribes. `queueHandlers` has `end`, `next` and `previous`. */
  subscribeToAudio(queueHandlers) {
    const handlers = {
      ...queueHandlers,
      status: ({status}) => this.handleStatus(status),
      position: ({positionSec}) =>
        this.store.dispatch(positionChanged(positionSec)),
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
        this.handleFailure();
      }
    }
  }

  handleLoad() {
    this.store.dispatch(trackLoaded(Date.now()));
    if (isActiveStatus(this.state.status)) {
      this.audio.play();
    }
    prefetchNextTrack(this.dependencies);
  }

  handleStatus(status) {
    if (status !== 'failed') {
      this.store.dispatch(statusChanged(status));
    } else if (Date.now() - this.state.loadedAt > MAX_URL_AGE_MS) {
      // The URL may have expired while the track was paused, so this reloads it.
      this.store.dispatch(trackFailed());
      this.resumePlayback();
    } else {
      this.handleFailure();
    }
  }

  handleFailure() {
    this.store.dispatch(trackFailed());
    // Otherwise the lock screen could resume the previous track.
    this.audio.stop();
    // A clip's own control shows its failure.
    if (!this.state.track.clipId) {
      this.dependencies.showError(FAILURE_MESSAGE);
    }
  }
}
