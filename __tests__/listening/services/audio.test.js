import {DeviceEventEmitter, NativeModules} from 'react-native';

const SOURCE = {url: 'https://api.example.com/audio', title: 'Maya at Thirty'};
const METHOD_NAMES = [
  'setupPlayer',
  'updateOptions',
  'load',
  'play',
  'pause',
  'seekTo',
  'updateMetadataForTrack',
  'reset',
  'addListener',
  'removeListeners',
];

// The library's own JavaScript runs over this mock of its native module.
const nativePlayer = Object.fromEntries(
  METHOD_NAMES.map(name => [name, jest.fn()]),
);
NativeModules.TrackPlayerModule = nativePlayer;
const createAudio = require('../../../src/services/audio').default;

function recordEvents() {
  const events = [];
  createAudio().subscribe(event => events.push(event));
  return events;
}

beforeEach(() => {
  DeviceEventEmitter.removeAllListeners();
  Object.values(nativePlayer).forEach(method => method.mockReset());
});

test('the first load sets the player up for background audio and interruptions', async () => {
  const audio = createAudio();

  await audio.load(SOURCE, 0);
  await audio.load(SOURCE, 0);

  expect(nativePlayer.setupPlayer.mock.calls).toEqual([
    [{autoHandleInterruptions: true, iosCategory: 'playback'}],
  ]);
});

test('a player that is already set up still loads', async () => {
  nativePlayer.setupPlayer.mockRejectedValue({
    code: 'player_already_initialized',
  });

  await createAudio().load(SOURCE, 0);

  expect(nativePlayer.load).toHaveBeenCalledWith(SOURCE);
});

test('a failed set-up is repeated by the next load', async () => {
  const audio = createAudio();
  nativePlayer.setupPlayer.mockRejectedValueOnce(new Error('In background'));
  await expect(audio.load(SOURCE, 0)).rejects.toThrow('In background');

  await audio.load(SOURCE, 0);

  expect(nativePlayer.setupPlayer).toHaveBeenCalledTimes(2);
});

test('a control before the first load does nothing', async () => {
  await createAudio().pause();

  expect(nativePlayer.pause).not.toHaveBeenCalled();
});

test('a load starts at the given position', async () => {
  await createAudio().load(SOURCE, 42);

  expect(nativePlayer.seekTo).toHaveBeenCalledWith(42);
});

test('a load waits for a reset to finish', async () => {
  const audio = createAudio();
  await audio.load(SOURCE, 0);
  nativePlayer.reset.mockReturnValue(
    new Promise(resolve => setTimeout(resolve, 300)),
  );

  audio.stop();
  audio.load(SOURCE, 0);

  await jest.advanceTimersByTimeAsync(299);
  expect(nativePlayer.load).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(1);
  expect(nativePlayer.load).toHaveBeenCalledTimes(2);
});

test.each([
  ['remote-play', 'play', []],
  ['remote-pause', 'pause', []],
  ['remote-seek', 'seekTo', [30]],
])(
  'the playback service answers %s',
  async (eventName, method, expectedArguments) => {
    createAudio();
    await jest.advanceTimersByTimeAsync(0);

    DeviceEventEmitter.emit(eventName, {position: 30});

    expect(nativePlayer[method]).toHaveBeenCalledWith(...expectedArguments);
  },
);

test.each([
  ['playing', true, 'playing'],
  ['buffering', true, 'loading'],
  ['ready', true, 'loading'],
  ['paused', true, 'paused'],
  ['buffering', false, 'paused'],
  ['error', false, 'failed'],
])(
  'state %s with playWhenReady %s is reported as %s',
  (state, playWhenReady, status) => {
    const events = recordEvents();

    DeviceEventEmitter.emit('playback-play-when-ready-changed', {
      playWhenReady,
    });
    DeviceEventEmitter.emit('playback-state', {state});

    expect(events.at(-1)).toEqual({type: 'status', status});
  },
);

test.each([
  ['playback-progress-updated', {type: 'position', positionSec: 12.5}],
  ['playback-queue-ended', {type: 'end'}],
  ['remote-next', {type: 'next'}],
  ['remote-previous', {type: 'previous'}],
])('%s is forwarded', (eventName, expectedEvent) => {
  const events = recordEvents();

  DeviceEventEmitter.emit(eventName, {position: 12.5});

  expect(events).toEqual([expectedEvent]);
});

test('new metadata goes to the loaded track', async () => {
  const audio = createAudio();
  await audio.load(SOURCE, 0);

  await audio.updateMetadata({title: 'Maya at Forty'});

  expect(nativePlayer.updateMetadataForTrack).toHaveBeenCalledWith(0, {
    title: 'Maya at Forty',
  });
});
