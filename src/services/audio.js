import TrackPlayer, {
  AppKilledPlaybackBehavior,
  Capability,
  Event,
  IOSCategory,
  State,
} from 'react-native-track-player';

const SETUP_OPTIONS = {
  // Pauses for a call and resumes afterwards.
  autoHandleInterruptions: true,
  // Plays in the background and with the ringer switched off.
  iosCategory: IOSCategory.Playback,
};

const CONTROL_OPTIONS = {
  android: {
    appKilledPlaybackBehavior:
      AppKilledPlaybackBehavior.StopPlaybackAndRemoveNotification,
  },
  capabilities: [
    Capability.Play,
    Capability.Pause,
    Capability.SeekTo,
    Capability.SkipToNext,
    Capability.SkipToPrevious,
  ],
  compactCapabilities: [
    Capability.Play,
    Capability.Pause,
    Capability.SkipToNext,
  ],
  // In seconds. Shorter than a sung word, so that the lyrics highlight each one.
  progressUpdateEventInterval: 0.1,
};

// Statuses while playWhenReady is true. Every other state means "loading".
const STATUSES = {
  [State.Playing]: 'playing',
  [State.Paused]: 'paused',
  [State.Stopped]: 'paused',
  [State.Ended]: 'paused',
};

function getStatus(state, playWhenReady) {
  if (state === State.Error) {
    return 'failed';
  }
  return playWhenReady ? (STATUSES[state] ?? 'loading') : 'paused';
}

async function handleRemoteControls() {
  TrackPlayer.addEventListener(Event.RemotePlay, () => TrackPlayer.play());
  TrackPlayer.addEventListener(Event.RemotePause, () => TrackPlayer.pause());
  TrackPlayer.addEventListener(Event.RemoteSeek, ({position}) =>
    TrackPlayer.seekTo(position),
  );
}

async function setUpPlayer() {
  try {
    await TrackPlayer.setupPlayer(SETUP_OPTIONS);
  } catch (error) {
    // The native player outlives a reload of the JavaScript bundle.
    if (error.code !== 'player_already_initialized') {
      throw error;
    }
  }
  await TrackPlayer.updateOptions(CONTROL_OPTIONS);
}

function subscribe(listener) {
  let state = State.None;
  let playWhenReady = false;
  const emitStatus = () =>
    listener({type: 'status', status: getStatus(state, playWhenReady)});

  const subscriptions = Object.entries({
    [Event.PlaybackState]: event => {
      state = event.state;
      emitStatus();
    },
    [Event.PlaybackPlayWhenReadyChanged]: event => {
      playWhenReady = event.playWhenReady;
      emitStatus();
    },
    [Event.PlaybackProgressUpdated]: ({position}) =>
      listener({type: 'position', positionSec: position}),
    [Event.PlaybackQueueEnded]: () => listener({type: 'end'}),
    [Event.RemoteNext]: () => listener({type: 'next'}),
    [Event.RemotePrevious]: () => listener({type: 'previous'}),
  }).map(([event, handler]) => TrackPlayer.addEventListener(event, handler));
  return () => subscriptions.forEach(subscription => subscription.remove());
}

/**
 * Plays one source at a time. `load` leaves it paused, and is the only command that can reject.
 * `subscribe` reports `{type}` events: "status", "position", "end", "next" and "previous".
 * Call this while the entry point loads, so that Android finds the playback service.
 */
export default function createAudio() {
  let isSetUp = false;
  let lastCommand = Promise.resolve();
  TrackPlayer.registerPlaybackService(() => handleRemoteControls);

  // Android's reset takes 300 ms, and would clear a track that loaded in the meantime.
  function enqueueCommand(command) {
    const result = lastCommand.then(command);
    lastCommand = result.catch(() => {});
    return result;
  }

  function enqueueControl(command) {
    enqueueCommand(() => isSetUp && command());
    return lastCommand;
  }

  // Android refuses the set-up in the background, so it waits for the first track.
  async function loadSource(source, positionSec) {
    if (!isSetUp) {
      await setUpPlayer();
      isSetUp = true;
    }
    await TrackPlayer.pause();
    await TrackPlayer.load(source);
    if (positionSec > 0) {
      await TrackPlayer.seekTo(positionSec);
    }
  }

  return {
    load: (source, positionSec) =>
      enqueueCommand(() => loadSource(source, positionSec)),
    play: () => enqueueControl(TrackPlayer.play),
    pause: () => enqueueControl(TrackPlayer.pause),
    seekTo: positionSec =>
      enqueueControl(() => TrackPlayer.seekTo(positionSec)),
    // The native queue holds only the loaded track, at index 0.
    updateMetadata: metadata =>
      enqueueControl(() => TrackPlayer.updateMetadataForTrack(0, metadata)),
    stop: () => enqueueControl(TrackPlayer.reset),
    subscribe,
  };
}
